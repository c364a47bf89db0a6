export { EditLabResultScreen as default } from '@/features/labs/LabEditorScreens';
