export { StoreScreen as default } from '@/screens/stores/store-screen';
