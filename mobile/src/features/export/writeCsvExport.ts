import { unparse } from 'papaparse';
import { toLocalDate } from '@/core/calendar';
import { countRows, iteratePages } from '@/core/logbook';
import { createProgressCounter, splitProgress, type ReportProgress } from '@/core/progress';
import { readLogbook } from '@/db/readLogbook';
import { writeZipExport } from '@/features/archive/writeZipExport';
import type { Services } from '@/services/Services';
import { listCsvFiles } from './csvFiles';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
/** Papa Parse's own pattern misses multi-line text, leading spaces and full-width signs. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** Writes every table as CSV into one zip in the export cache, and returns its file name. */
export async function writeCsvExport(
  { database, fileExchange }: Pick<Services, 'database' | 'fileExchange'>,
  now: Date,
  reportProgress: ReportProgress,
): Promise<string> {
  const progress = splitProgress(reportProgress, { read: 1, write: 3 });
  const logbook = await readLogbook(database, progress.read);
  const advanceProgress = createProgressCounter(progress.write, countRows(logbook.tables));

  const zipFileName = `cadra-csv-${toLocalDate(now)}.zip`;
  await writeZipExport(fileExchange, zipFileName, async (createEntry) => {
    for (const { fileName, columns, rows } of listCsvFiles(logbook)) {
      const entry = createEntry(fileName);
      entry.appendText(BYTE_ORDER_MARK + formatRecords([columns.map(({ header }) => header)]));
      for (const page of iteratePages(rows)) {
        const records = page.map((row) => columns.map((column) => column.getValue(row)));
        entry.appendText(formatRecords(records));
        await advanceProgress(page.length);
      }
      entry.close();
    }
  });
  return zipFileName;
}

function formatRecords(records: unknown[][]): string {
  return unparse(records, { newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN }) + LINE_BREAK;
}
