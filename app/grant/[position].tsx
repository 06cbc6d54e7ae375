export { GrantScreen as default } from '@/features/library/GrantScreen';
