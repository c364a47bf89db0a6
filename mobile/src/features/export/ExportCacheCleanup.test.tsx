import { buildLogbookTables, storeLogbook } from '@cadra/dev/testing/logbookSamples';
import { renderApp } from '@cadra/dev/testing/renderApp';

const mockEvaluatedPackages = [];

jest.mock('fflate', () => mockEvaluatedPackages.push('fflate'));
jest.mock('papaparse', () => mockEvaluatedPackages.push('papaparse'));

test("a launch deletes the previous session's exports", async () => {
  const { fileExchange } = await renderApp({
    prepare: (_, fakes) => fakes.fileExchange.createExport('cadra-csv-2027-01-10.zip').close(),
  });
  expect([...fileExchange.cachedExports]).toEqual([]);
});

test('a launch deletes only the photo files that an interrupted restore left', async () => {
  const { photos } = await renderApp({
    prepare: (_, fakes) => {
      storeLogbook(fakes, buildLogbookTables());
      fakes.photos.files.set('partial.jpg', new Uint8Array(1));
    },
  });
  expect(photos.listFileNames()).toEqual(['photo.jpg']);
});

test('a launch evaluates no zip or CSV code', async () => {
  await renderApp();
  expect(mockEvaluatedPackages).toEqual([]);
});
