export { UnfiledScreen as default } from '@/features/library/UnfiledScreen';
