export { LabTrendScreen as default } from '@/features/labs/LabTrendScreen';
