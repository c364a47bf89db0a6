export { EarlierDosesScreen as default } from '@/features/today/EarlierDosesScreen';
