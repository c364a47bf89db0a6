export { EditScheduleScreen as default } from '@/features/schedules/scheduleScreens';
