export { ModeratedStoreScreen as default } from '@/screens/moderation/moderated-store-screen';
