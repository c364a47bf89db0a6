import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { TABLE_NAMES, type Logbook, type TableName, type UntypedRow } from '@/core/logbook';
import { toDisplayWeight } from '@/core/weightUnits';
import { LOGBOOK_TABLES } from '@/db/logbookTables';
import { settings } from '@/db/schema';

export interface CsvColumn {
  header: string;
  getValue(row: UntypedRow): unknown;
}

export interface CsvFile {
  fileName: string;
  columns: CsvColumn[];
  rows: UntypedRow[];
}

/** The date or time that orders each file, oldest first; `null` keeps the insertion order. */
const SORT_FIELDS: Record<TableName, string | null> = {
  compounds: 'createdAt',
  vials: 'openedOn',
  schedules: 'startDate',
  titrationSteps: 'fromDate',
  doseLogs: 'takenAt',
  checkIns: 'day',
  weightEntries: 'measuredAt',
  healthImports: null,
  healthExports: null,
  labResults: 'drawnOn',
  progressPhotos: 'takenAt',
  insights: 'createdAt',
};

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** One file per table, with the table's own columns and the compound's name beside its id. */
export function listCsvFiles({ tables, settings: settingsRow }: Logbook): CsvFile[] {
  const compoundNames = new Map<unknown, string>(tables.compounds.map((row) => [row.id, row.name]));
  const compoundIds = new Map<unknown, string>(
    tables.schedules.map((row) => [row.id, row.compoundId]),
  );

  function listColumns(table: SQLiteTable): CsvColumn[] {
    return Object.entries(getTableColumns(table)).flatMap(([field, { name }]): CsvColumn[] => {
      const column: CsvColumn = { header: name, getValue: (row) => row[field] };
      if (field === 'weekdays') return [{ header: name, getValue: formatWeekdays }];
      if (field === 'rotationZones') return [{ header: name, getValue: formatRotationZones }];
      if (field === 'kg') return [column, { header: 'lb', getValue: getPounds }];
      if (field === 'compoundId') {
        return [
          column,
          { header: 'compound_name', getValue: (row) => compoundNames.get(row.compoundId) },
        ];
      }
      if (field === 'scheduleId' && table === LOGBOOK_TABLES.titrationSteps) {
        const getCompoundId = (row: UntypedRow): unknown => compoundIds.get(row.scheduleId);
        return [
          column,
          { header: 'compound_id', getValue: getCompoundId },
          { header: 'compound_name', getValue: (row) => compoundNames.get(getCompoundId(row)) },
        ];
      }
      return [column];
    });
  }

  function defineFile(table: SQLiteTable, rows: UntypedRow[]): CsvFile {
    return { fileName: `${getTableName(table)}.csv`, columns: listColumns(table), rows };
  }

  return [
    ...TABLE_NAMES.map((tableName) =>
      defineFile(LOGBOOK_TABLES[tableName], sortRows(tables[tableName], SORT_FIELDS[tableName])),
    ),
    defineFile(settings, [{ id: 1, ...settingsRow }]),
  ];
}

function getPounds(row: UntypedRow): number {
  return toDisplayWeight(row.kg as number, 'lb');
}

function formatWeekdays(row: UntypedRow): string {
  return (row.weekdays as number[]).map((weekday) => WEEKDAY_NAMES[weekday]).join(' ');
}

function formatRotationZones(row: UntypedRow): string {
  return (row.rotationZones as string[]).join(' ');
}

function sortRows(rows: UntypedRow[], field: string | null): UntypedRow[] {
  if (field === null) return rows;
  return [...rows].sort((firstRow, secondRow) => {
    const [first, second] = [String(firstRow[field]), String(secondRow[field])];
    if (first === second) return 0;
    return first < second ? -1 : 1;
  });
}
