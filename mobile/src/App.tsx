import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { logError } from '@/features/common/logError';
import { AppProviders } from '@/features/root/AppProviders';
import type { CreateServices } from '@/services/Services';

preventAutoHideAsync().catch(logError);

const routes = require.context('./app');

export function App({ createServices }: { createServices: CreateServices }): ReactElement {
  return (
    <AppProviders createServices={createServices}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
