export { QueueScreen as default } from '@/screens/moderation/queue-screen';
