export { CompoundsScreen as default } from '@/features/compounds/CompoundsScreen';
