export { PdfForm as default } from '@/components/reports/PdfForm';
