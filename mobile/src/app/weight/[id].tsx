export { EditWeightScreen as default } from '@/features/weight/WeightEditorScreens';
