export { AboutScreen as default } from '@/screens/profile/about-screen';
