export { RestockDetailScreen as default } from '@/screens/restock-detail/restock-detail-screen';
