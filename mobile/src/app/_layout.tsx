export { RenderFailureScreen as ErrorBoundary } from '@/features/root/failureScreens';
export { RootLayout as default } from '@/features/root/RootLayout';

/** Puts the tabs under a deep-linked screen, so that Back leads to Today. */
export const unstable_settings = { anchor: '(tabs)' };
