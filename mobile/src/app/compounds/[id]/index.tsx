export { CompoundScreen as default } from '@/features/compounds/CompoundScreen';
