export { RecentsScreen as default } from '@/features/recents/RecentsScreen';
