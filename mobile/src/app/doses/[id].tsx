export { EditDoseScreen as default } from '@/features/doses/EditDoseScreen';
