export { SearchScreen as default } from '@/features/library/SearchScreen';
