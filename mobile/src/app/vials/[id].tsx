export { EditVialScreen as default } from '@/features/vials/vialScreens';
