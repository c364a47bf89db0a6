export { CheckInHistoryScreen as default } from '@/features/checkIns/CheckInHistoryScreen';
