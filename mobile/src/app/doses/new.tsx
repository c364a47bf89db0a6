export { NewDoseScreen as default } from '@/features/doses/NewDoseScreen';
