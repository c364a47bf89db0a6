export { CheckInScreen as default } from '@/features/checkIns/CheckInScreen';
