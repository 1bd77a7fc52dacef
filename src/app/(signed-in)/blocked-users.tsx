export { BlockedUsersScreen as default } from '@/screens/blocked-users/blocked-users-screen';
