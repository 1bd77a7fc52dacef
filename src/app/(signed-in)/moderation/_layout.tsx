export { ModerationLayout as default } from '@/screens/moderation/moderation-layout';
