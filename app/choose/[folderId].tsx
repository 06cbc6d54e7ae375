export { ChooseFilesScreen as default } from '@/features/library/ChooseFilesScreen';
