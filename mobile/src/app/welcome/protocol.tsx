export { ProtocolScreen as default } from '@/features/onboarding/ProtocolScreen';
