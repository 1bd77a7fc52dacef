export { AddCardsScreen as default } from '@/screens/binder/add-cards-screen';
