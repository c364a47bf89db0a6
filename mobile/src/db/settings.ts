import type { Settings } from '@/core/model';
import { cacheStatement, type Database } from './database';
import { settings } from './schema';

const SETTINGS_ROW_ID = 1;

export const DEFAULT_SETTINGS: Settings = {
  lockEnabled: false,
  rotationDays: 7,
  weightUnit: null,
  disclaimerAcceptedAt: null,
  protocolType: null,
  healthSyncOn: false,
  lastHealthSync: null,
  aiConsentAt: null,
  isPro: false,
  proExpiresAt: null,
  showReminderDetails: false,
  tracksMorningErection: true,
  lastBackupAt: null,
};

const getSettingsStatement = cacheStatement((database) =>
  database.select().from(settings).prepare(),
);

/** The row exists from the first update on. */
export function readSettings(database: Database): Settings {
  const [row] = getSettingsStatement(database).all();
  if (!row) return DEFAULT_SETTINGS;
  const { id, ...storedSettings } = row;
  return storedSettings;
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  database
    .insert(settings)
    .values({ id: SETTINGS_ROW_ID, ...DEFAULT_SETTINGS, ...changes })
    .onConflictDoUpdate({ target: settings.id, set: changes })
    .run();
}
