export { EditCompoundScreen as default } from '@/features/compounds/EditCompoundScreen';
