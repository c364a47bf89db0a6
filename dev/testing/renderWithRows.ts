import type { FakeServices } from '../fakes/createFakeServices';
import { insertDoseRows, type DoseRows } from './doseRows';
import { renderApp } from './renderApp';

/** Starts the app at `url` with `rows` stored. The options are those of `renderApp`. */
export function renderWithRows(
  url: string,
  rows: DoseRows = {},
  options: Parameters<typeof renderApp>[0] = {},
): Promise<FakeServices> {
  return renderApp({
    ...options,
    url,
    prepare: (database, services) => {
      insertDoseRows(database, rows);
      return options.prepare?.(database, services);
    },
  });
}
