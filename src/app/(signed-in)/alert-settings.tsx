export { AlertSettingsScreen as default } from '@/screens/alerts/alert-settings-screen';
