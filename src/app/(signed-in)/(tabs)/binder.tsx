export { BinderScreen as default } from '@/screens/binder/binder-screen';
