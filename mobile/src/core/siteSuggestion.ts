import type { SiteDose } from './siteRotation';
import type { SiteZone } from './siteZones';

/** The epoch milliseconds of each zone's latest use. A zone that was never used is absent. */
type LastUseTimes = Map<SiteZone, number>;

function getLastUseTimes(doses: readonly SiteDose[]): LastUseTimes {
  const lastUseTimes: LastUseTimes = new Map();
  for (const { siteZone, takenAt, status } of doses) {
    if (status !== 'taken' || siteZone === null) continue;
    const time = Date.parse(takenAt);
    lastUseTimes.set(siteZone, Math.max(time, lastUseTimes.get(siteZone) ?? time));
  }
  return lastUseTimes;
}

function isLeftZone(zone: SiteZone): boolean {
  return zone.startsWith('left');
}

function findLatestUse(lastUseTimes: LastUseTimes): [SiteZone, number] | undefined {
  return [...lastUseTimes].sort(([, firstTime], [, secondTime]) => secondTime - firstTime)[0];
}

function findLeastRecentZone(
  rotationZones: readonly SiteZone[],
  lastUseTimes: LastUseTimes,
): SiteZone | null {
  const getLastUseTime = (zone: SiteZone) => lastUseTimes.get(zone) ?? -Infinity;
  const earliestTime = Math.min(...rotationZones.map(getLastUseTime));
  const tiedZones = rotationZones.filter((zone) => getLastUseTime(zone) === earliestTime);
  const [latestZone] = findLatestUse(lastUseTimes) ?? [];
  const oppositeZone =
    latestZone && tiedZones.find((zone) => isLeftZone(zone) !== isLeftZone(latestZone));
  return oppositeZone ?? tiedZones[0] ?? null;
}

/**
 * Returns the least recently used of `rotationZones`, or `null` when it is empty. A tie goes to
 * the side opposite the latest dose. `doses` must hold each zone's latest dose, of any compound.
 */
export function suggestSiteZone(
  rotationZones: readonly SiteZone[],
  doses: readonly SiteDose[],
): SiteZone | null {
  return findLeastRecentZone(rotationZones, getLastUseTimes(doses));
}

/**
 * Suggests a zone for each of several doses that are due together, in the order of
 * `rotationZonesPerDose`. Each suggestion counts as the latest use for the ones after it.
 */
export function suggestSiteZones(
  rotationZonesPerDose: readonly (readonly SiteZone[])[],
  doses: readonly SiteDose[],
): (SiteZone | null)[] {
  const lastUseTimes = getLastUseTimes(doses);
  const suggestions: (SiteZone | null)[] = rotationZonesPerDose.map(() => null);
  // The dose with the fewest zones chooses first, so that another does not take its only zone.
  const queue = rotationZonesPerDose
    .map((rotationZones, index) => ({ rotationZones, index }))
    .sort((first, second) => first.rotationZones.length - second.rotationZones.length);

  for (const { rotationZones, index } of queue) {
    const zone = findLeastRecentZone(rotationZones, lastUseTimes);
    if (zone === null) continue;
    const [, latestTime = 0] = findLatestUse(lastUseTimes) ?? [];
    lastUseTimes.set(zone, latestTime + 1);
    suggestions[index] = zone;
  }
  return suggestions;
}
