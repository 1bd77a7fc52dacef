export { SignedInLayout as default } from '@/screens/root/signed-in-layout';

// A screen that a link or a notification opens has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
