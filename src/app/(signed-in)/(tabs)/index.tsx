export { RestocksScreen as default } from '@/screens/restocks/restocks-screen';
