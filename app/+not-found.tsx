export { Gone as default } from '@/features/shared/Gone';
