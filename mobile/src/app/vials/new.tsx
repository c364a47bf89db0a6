export { NewVialScreen as default } from '@/features/vials/vialScreens';
