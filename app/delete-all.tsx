export { DeleteAllScreen as default } from '@/components/settings/DeleteAllScreen';
