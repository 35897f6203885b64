export { CsvForm as default } from '@/components/reports/CsvForm';
