export { NewLabResultScreen as default } from '@/features/labs/LabEditorScreens';
