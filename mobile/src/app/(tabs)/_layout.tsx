export { TabsLayout as default } from '@/features/root/TabsLayout';
