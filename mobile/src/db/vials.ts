import { and, desc, eq, inArray, ne, sql, sum, type Placeholder } from 'drizzle-orm';
import type { Vial } from '@/core/model';
import type { VialUsage } from '@/core/vialRemainder';
import { cacheStatement, type Database, type UndoWrite } from './database';
import { listDoseLogIds } from './doseLogs';
import { deleteRow, findRow, saveRow } from './rows';
import { doseLogs, vials } from './schema';

/** Sums the taken doses of `vialRows` in one statement, without the log `excludedLogId`. */
export function listVialUsages(
  database: Database,
  vialRows: Vial[],
  excludedLogId?: string,
): VialUsage[] {
  const vialIds = vialRows.map((vial) => vial.id);
  const totals = database
    .select({
      vialId: doseLogs.vialId,
      unit: doseLogs.unit,
      amount: sum(doseLogs.amount).mapWith(Number),
    })
    .from(doseLogs)
    .where(
      and(
        inArray(doseLogs.vialId, vialIds),
        eq(doseLogs.status, 'taken'),
        excludedLogId === undefined ? undefined : ne(doseLogs.id, excludedLogId),
      ),
    )
    .groupBy(doseLogs.vialId, doseLogs.unit)
    .all();
  return vialRows.map((vial) => ({
    vial,
    doseTotals: totals
      .filter((total) => total.vialId === vial.id)
      .map(({ amount, unit }) => ({ amount, unit })),
  }));
}

export function findVial(database: Database, id: string): Vial | null {
  return findRow(database, vials, id);
}

function selectVials(database: Database, compoundId: string | Placeholder, finished: boolean) {
  return database
    .select()
    .from(vials)
    .where(and(eq(vials.compoundId, compoundId), eq(vials.finished, finished)))
    .orderBy(desc(vials.openedOn));
}

const getOpenVialsStatement = cacheStatement((database) =>
  selectVials(database, sql.placeholder('compoundId'), false).prepare(),
);

/** Most recently opened first. */
export function listOpenVials(database: Database, compoundId: string): Vial[] {
  return getOpenVialsStatement(database).all({ compoundId });
}

/** Most recently opened first. */
export function listFinishedVials(database: Database, compoundId: string, limit: number): Vial[] {
  return selectVials(database, compoundId, true).limit(limit).all();
}

export function saveVial(database: Database, vial: Vial): UndoWrite {
  return saveRow(database, vials, vial);
}

/** The vial's logs are kept without a vial. The undo links them again. */
export function deleteVial(database: Database, id: string): UndoWrite {
  const logIds = listDoseLogIds(database, eq(doseLogs.vialId, id));
  const undoDelete = deleteRow(database, vials, id);
  return (undoDatabase) => {
    undoDelete(undoDatabase);
    undoDatabase.update(doseLogs).set({ vialId: id }).where(inArray(doseLogs.id, logIds)).run();
  };
}
