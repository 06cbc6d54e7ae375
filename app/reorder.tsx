export { ReorderScreen as default } from '@/features/library/ReorderScreen';
