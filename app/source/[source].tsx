export { SourceScreen as default } from '@/features/library/SourceScreen';
