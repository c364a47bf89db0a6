import type { SiteZone } from '@/core/siteZones';
import type { I18n } from '@/i18n/createI18n';

interface ZoneUse {
  zone: SiteZone;
  /** Days from the zone's use to the dose. Negative when the use is later. */
  ageDays: number;
  /** For a dose on another day, "yesterday" would be wrong, so the text refers to the dose. */
  isDoseToday: boolean;
}

function getAgeForm({ ageDays, isDoseToday }: ZoneUse) {
  if (ageDays < 0) return 'daysAfter';
  if (!isDoseToday) return ageDays === 0 ? 'sameDay' : 'daysBefore';
  if (ageDays === 0) return 'today';
  return ageDays === 1 ? 'yesterday' : 'daysAgo';
}

/** "Left abdomen, used yesterday" as a label, or "Left abdomen was used yesterday." as a warning. */
export function formatZoneUse({ t }: I18n, style: 'zoneLabel' | 'warning', use: ZoneUse): string {
  const zone = t(`common.zones.${use.zone}`);
  const form = getAgeForm(use);
  if (form === 'today' || form === 'yesterday' || form === 'sameDay') {
    return t(`doses.site.${style}.${form}`, { zone });
  }
  return t(`doses.site.${style}.${form}`, { zone, count: Math.abs(use.ageDays) });
}

/** "3d", or "+3d" for a later use. */
export function formatAgeLabel({ t }: I18n, ageDays: number): string {
  const key = ageDays < 0 ? 'doses.site.ageAfter' : 'doses.site.ageBefore';
  return t(key, { dayCount: Math.abs(ageDays) });
}
