import { unzipSync } from 'fflate';
import { parse } from 'papaparse';

/** The text of each file in a CSV export, byte order mark included, by file name. */
export function readCsvFiles(zipBytes: Uint8Array): Record<string, string> {
  const entries = Object.entries(unzipSync(zipBytes));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, Buffer.from(bytes).toString()]));
}

export function parseCsv(text: string): Record<string, string>[] {
  return parse<Record<string, string>>(text, {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  }).data;
}
