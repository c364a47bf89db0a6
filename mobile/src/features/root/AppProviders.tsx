import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { migrateDatabase } from '@/db/migrateDatabase';
import { readSettings } from '@/db/settings';
import { loadFonts } from '@/design/loadFonts';
import { ClockProvider } from '@/features/common/clock';
import { createQueryClient } from '@/features/common/logbookQueries';
import { ToastProvider } from '@/features/common/toasts';
import { ServicesContext } from '@/features/common/useServices';
import type { CreateServices, Services } from '@/services/Services';
import { StartupFailureScreen } from './failureScreens';
import { LocaleProvider } from './LocaleProvider';

interface AppProvidersProps {
  createServices: CreateServices;
  children: ReactNode;
}

/** Opens the logbook, then renders `children` with everything that screens depend on. */
export function AppProviders(props: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <ServicesLoader {...props} />
    </QueryClientProvider>
  );
}

function ServicesLoader({ createServices, children }: AppProvidersProps): ReactElement | null {
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: () => startApp(createServices),
    structuralSharing: false,
  });

  useEffect(() => {
    if (startup.isFetched) hideSplashScreen();
  }, [startup.isFetched]);

  if (!startup.isFetched) return null;
  if (!startup.data) return <StartupFailureScreen onRetry={() => startup.refetch()} />;
  return (
    <ServicesContext value={startup.data}>
      <LocaleProvider>
        <ClockProvider>
          <ToastProvider>{children}</ToastProvider>
        </ClockProvider>
      </LocaleProvider>
    </ServicesContext>
  );
}

async function startApp(createServices: CreateServices): Promise<Services> {
  const [services] = await Promise.all([createServices(), loadFonts()]);
  await migrateDatabase(services.database);
  // An unreadable file fails here, on the screen that offers a retry.
  readSettings(services.database);
  return services;
}
