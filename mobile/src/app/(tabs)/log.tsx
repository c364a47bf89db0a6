export { LogMenuScreen as default } from '@/features/logMenu/LogMenuScreen';
