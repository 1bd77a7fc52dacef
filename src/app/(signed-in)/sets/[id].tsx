export { SetScreen as default } from '@/screens/binder/set-screen';
