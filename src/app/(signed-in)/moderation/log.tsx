export { LogScreen as default } from '@/screens/moderation/log-screen';
