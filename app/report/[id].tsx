export { HistoryFileScreen as default } from '@/components/reports/HistoryFileScreen';
