export { UnknownLink as default } from '@/components/navigation/UnknownLink';
