import { asc, desc, gt, inArray, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { DoseLog } from '@/core/model';
import { SITE_ZONES } from '@/core/siteZones';
import { cacheStatement, type Database } from './database';
import { doseLogs } from './schema';

/** Selects the first taken dose of each zone by `order`: sixteen index seeks in one statement. */
function defineFirstDosePerZone(order: SQL, condition: SQL) {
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
  return cacheStatement((database) =>
    database.select().from(doseLogs).where(inArray(doseLogs.id, firstDoseIds)).prepare(),
  );
}

const isOtherDose = ne(doseLogs.id, sql.placeholder('id'));
const isEarlier = sql`${isOtherDose} AND ${lte(doseLogs.takenAt, sql.placeholder('takenAt'))}`;
const isLater = sql`${isOtherDose} AND ${gt(doseLogs.takenAt, sql.placeholder('takenAt'))}`;

const getLatestStatement = defineFirstDosePerZone(desc(doseLogs.takenAt), sql`TRUE`);
const getEarlierStatement = defineFirstDosePerZone(desc(doseLogs.takenAt), isEarlier);
const getLaterStatement = defineFirstDosePerZone(asc(doseLogs.takenAt), isLater);

/** The latest taken dose of each zone, which is all that a site suggestion needs. */
export function listLatestSiteDoses(database: Database): DoseLog[] {
  return getLatestStatement(database).all();
}

/** The taken doses just before and just after `dose` in each zone, without `dose` itself. */
export function listAdjacentSiteDoses(
  database: Database,
  { id, takenAt }: Pick<DoseLog, 'id' | 'takenAt'>,
): DoseLog[] {
  return [
    ...getEarlierStatement(database).all({ id, takenAt }),
    ...getLaterStatement(database).all({ id, takenAt }),
  ];
}
