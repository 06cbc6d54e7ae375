export { DiagramScreen as default } from '@/features/diagram/DiagramScreen';
