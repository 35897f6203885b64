export { CompareScreen as default } from '@/components/calendar/CompareScreen';
