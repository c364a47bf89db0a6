import { asc, desc, gt, inArray, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { DoseLog } from '@/core/model';
import { SITE_ZONES } from '@/core/siteZones';
import type { Database } from './database';
import { doseLogs } from './schema';

/** Selects the first taken dose of each zone by `order`: sixteen index seeks in one statement. */
function listFirstDosePerZone(database: Database, order: SQL, condition: SQL): DoseLog[] {
  const zoneRows = sql.join(
    SITE_ZONES.map((zone) => sql`(${zone})`),
    sql`, `,
  );
  const firstDoseIds = sql`(
    SELECT (
      SELECT ${doseLogs.id} FROM ${doseLogs}
      WHERE ${doseLogs.siteZone} = zones.column1 AND ${doseLogs.status} = 'taken' AND ${condition}
      ORDER BY ${order} LIMIT 1
    ) FROM (VALUES ${zoneRows}) AS zones
  )`;
  return database.select().from(doseLogs).where(inArray(doseLogs.id, firstDoseIds)).all();
}

/** The latest taken dose of each zone, which is all that a site suggestion needs. */
export function listLatestSiteDoses(database: Database): DoseLog[] {
  return listFirstDosePerZone(database, desc(doseLogs.takenAt), sql`TRUE`);
}

/** The taken doses just before and just after `dose` in each zone, without `dose` itself. */
export function listAdjacentSiteDoses(
  database: Database,
  dose: Pick<DoseLog, 'id' | 'takenAt'>,
): DoseLog[] {
  const isOtherDose = ne(doseLogs.id, dose.id);
  const isEarlier = sql`${isOtherDose} AND ${lte(doseLogs.takenAt, dose.takenAt)}`;
  const isLater = sql`${isOtherDose} AND ${gt(doseLogs.takenAt, dose.takenAt)}`;
  return [
    ...listFirstDosePerZone(database, desc(doseLogs.takenAt), isEarlier),
    ...listFirstDosePerZone(database, asc(doseLogs.takenAt), isLater),
  ];
}
