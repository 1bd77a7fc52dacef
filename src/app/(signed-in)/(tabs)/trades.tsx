export { TradesScreen as default } from '@/screens/trades/trades-screen';
