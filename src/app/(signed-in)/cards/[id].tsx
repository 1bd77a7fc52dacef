export { CardScreen as default } from '@/screens/binder/card-screen';
