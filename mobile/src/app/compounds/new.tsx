export { NewCompoundScreen as default } from '@/features/compounds/NewCompoundScreen';
