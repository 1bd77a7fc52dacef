export { ProposeScreen as default } from '@/screens/propose/propose-screen';
