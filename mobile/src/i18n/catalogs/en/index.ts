import { backup } from './backup';
import { checkIns } from './checkIns';
import { common } from './common';
import { compounds } from './compounds';
import { doses } from './doses';
import { health } from './health';
import { insights } from './insights';
import { labs } from './labs';
import { lock } from './lock';
import { logMenu } from './logMenu';
import { onboarding } from './onboarding';
import { photos } from './photos';
import { pro } from './pro';
import { reminders } from './reminders';
import { schedules } from './schedules';
import { settings } from './settings';
import { timeline } from './timeline';
import { today } from './today';
import { vials } from './vials';
import { weight } from './weight';

/** The source catalog. The types of keys, placeholders and other catalogs derive from it. */
export const en = {
  backup,
  checkIns,
  common,
  compounds,
  doses,
  health,
  insights,
  labs,
  lock,
  logMenu,
  onboarding,
  photos,
  pro,
  reminders,
  schedules,
  settings,
  timeline,
  today,
  vials,
  weight,
};
