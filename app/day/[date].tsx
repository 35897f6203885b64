export { DayScreen as default } from '@/components/calendar/DayScreen';
