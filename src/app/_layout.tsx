export { RootErrorScreen as ErrorBoundary } from '@/screens/errors/root-error-screen';
export { RootLayout as default } from '@/screens/root/root-layout';
