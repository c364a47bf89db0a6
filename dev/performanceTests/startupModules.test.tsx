import { act, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import '@/services/createDeviceServices';
import { loadSampleData } from '../sampleData/loadSampleData';
import { flushUpdates, renderApp } from '../testing/renderApp';

// The production entry imports these, and Jest lacks their native modules.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: (name) =>
    name === 'BackupExclusion' ? {} : jest.requireActual('expo').requireNativeModule(name),
}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));

const DEFERRED_LIBRARIES = [
  'react-native-gifted-charts',
  'react-native-markdown-display',
  'expo-camera',
  'fflate',
  'papaparse',
];
const ROUTES_OF_DEFERRED_LIBRARIES = ['/weight', '/insights', '/photos/new', '/settings'];

/** Jest evaluates a module once for this whole file, so the tests share one launch's record. */
let startupPaths;

function listEvaluatedPaths() {
  return Object.keys(require.cache).map((filePath) => filePath.replaceAll('\\', '/'));
}

function selectDeferredLibraries(filePaths) {
  return DEFERRED_LIBRARIES.filter((name) =>
    filePaths.some((filePath) => filePath.includes(`/node_modules/${name}/`)),
  );
}

beforeEach(async () => {
  await renderApp({
    isPro: true,
    prepare: (database) => loadSampleData(database, 'glp1', new Date()),
  });
  await screen.findByRole('button', { name: /^Weight/ });
  startupPaths ??= listEvaluatedPaths();
});

test('start-up evaluates no chart, markdown, camera or zip library', () => {
  expect(selectDeferredLibraries(startupPaths)).toEqual([]);
});

test('start-up evaluates only the catalog of the device’s language', () => {
  const languages = startupPaths.flatMap(
    (filePath) => filePath.match(/\/i18n\/catalogs\/([\w-]+)/)?.[1] ?? [],
  );
  expect(new Set(languages)).toEqual(new Set(['en']));
});

test('the deferred libraries are evaluated once their screens open', async () => {
  for (const route of ROUTES_OF_DEFERRED_LIBRARIES) {
    act(() => router.push(route));
    await flushUpdates();
  }
  expect(selectDeferredLibraries(listEvaluatedPaths())).toEqual(DEFERRED_LIBRARIES);
});
