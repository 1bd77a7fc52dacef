export { CatalogueScreen as default } from '@/screens/moderation/catalogue-screen';
