import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import path from 'node:path';
import type { AppStateStatus } from 'react-native';
import { toRecordedDateTime } from '@/core/calendar';
import type { Database } from '@/db/database';
import { updateSettings } from '@/db/settings';
import { AppProviders } from '@/features/root/AppProviders';
import type { CreateServices } from '@/services/Services';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { setProAccess } from '../scenarios';
import { createTestDatabase } from './createTestDatabase';
import { emitAppState } from './nativeSetup';

const ROUTES_DIRECTORY = path.join(__dirname, '../../mobile/src/app');

/** A Monday morning, in the tests' time zone. */
const DEFAULT_NOW = '2027-01-11T09:41:00';

interface RenderAppOptions {
  url?: string;
  /** A local datetime. The clock is fake, and moves with `advanceTime` and while a test waits. */
  now?: string;
  isPro?: boolean;
  /** Starts at the disclaimer. */
  isFirstLaunch?: boolean;
  /** Runs before the app starts, to store rows and command the fakes. */
  prepare?: (database: Database, services: FakeServices) => unknown;
}

/** Starts the whole app on a new database with the fakes, and returns those services. */
export async function renderApp({
  url = '/',
  now = DEFAULT_NOW,
  isPro = false,
  isFirstLaunch = false,
  prepare,
}: RenderAppOptions = {}): Promise<FakeServices> {
  jest.useFakeTimers({ now: new Date(now) });
  const database = await createTestDatabase();
  const services = createFakeServices(database);
  if (!isFirstLaunch) {
    const disclaimerAcceptedAt = toRecordedDateTime(new Date());
    updateSettings(database, { disclaimerAcceptedAt, protocolType: 'other' });
  }
  if (isPro) setProAccess(services, true);
  await prepare?.(database, services);
  await launchApp(async () => services, url);
  return services;
}

/** Mounts the app. After `screen.unmount()`, it relaunches on the same services. */
export async function launchApp(createServices: CreateServices, url = '/'): Promise<void> {
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders createServices={createServices}>{children}</AppProviders>
    ),
  });
  await flushUpdates();
}

export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs the renders, queries and effects that follow an event. Each round can start the next. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < 4; round += 1) await advanceTime(5);
}

type Role = Parameters<typeof screen.findByRole>[0];

export async function pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Opens a date or time field and picks `YYYY-MM-DD`, `HH:mm` or `YYYY-MM-DDTHH:mm`. */
export async function pickDateTime(fieldName: string | RegExp, text: string): Promise<void> {
  await pressControl(fieldName);
  fireEvent.changeText(screen.getByTestId('dateTimeInput'), text);
  await flushUpdates();
}

/** Opens the dropdown whose label starts with `label` and picks an option. */
export async function selectOption(label: string, optionLabel: string): Promise<void> {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${label}(,|$)`)));
  await flushUpdates();
  fireEvent.press(await screen.findByLabelText(optionLabel));
  await flushUpdates();
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  act(() => emitAppState(state));
  await flushUpdates();
}
