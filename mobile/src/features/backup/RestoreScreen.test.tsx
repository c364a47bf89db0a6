import { buildBackupBytes, editDocument } from '@cadra/dev/testing/backupFiles';
import { buildCompound, buildProgressPhoto } from '@cadra/dev/testing/builders';
import { buildLogbookTables, dumpDatabase, storeLogbook } from '@cadra/dev/testing/logbookSamples';
import { pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { router } from 'expo-router';
import { screen, waitFor } from 'expo-router/testing-library';
import { unzipSync, zipSync } from 'fflate';

let backupBytes;
let services;

beforeAll(async () => {
  backupBytes = await buildBackupBytes({
    compounds: ['compound', 'second', 'third', 'fourth'].map((id) =>
      buildCompound({ id, name: `Restored ${id}` }),
    ),
    progressPhotos: [buildProgressPhoto({ filePath: 'restored.jpg' })],
  });
});

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.mocked(console.error).mockRestore());

async function openRestoreScreen() {
  services = await renderApp({
    url: '/settings',
    prepare: (_, fakes) => storeLogbook(fakes, buildLogbookTables()),
  });
  await pressControl(/^Restore a backup/);
}

async function chooseFile(bytes, buttonName = 'Choose backup file') {
  services.fileExchange.nextPickedFile = bytes;
  await pressControl(buttonName);
}

async function confirmRestore() {
  await pressControl('Restore this backup');
  await pressControl('Replace logbook');
}

function listCompoundNames() {
  return dumpDatabase(services.database).compounds.map(({ name }) => name);
}

describe('from Settings', () => {
  beforeEach(openRestoreScreen);

  test('a valid file shows what it holds beside what the phone holds', async () => {
    await chooseFile(backupBytes);
    expect(
      await screen.findByLabelText('Compounds: 4 in the backup, 1 on this phone'),
    ).toBeVisible();
  });

  test('nothing changes before the confirmation', async () => {
    await chooseFile(backupBytes);
    await pressControl('Restore this backup');
    await pressControl('Cancel');
    expect(listCompoundNames()).toEqual(['Tirzepatide']);
  });

  test('a confirmed restore shows the restored logbook on Today', async () => {
    await chooseFile(backupBytes);
    await confirmRestore();
    expect(await screen.findByText('Restored compound')).toBeVisible();
    expect(screen).toHavePathname('/');
  });

  test("a restore deletes the replaced logbook's photos", async () => {
    await chooseFile(backupBytes);
    await confirmRestore();
    await screen.findByText('Logbook restored');
    expect(services.photos.listFileNames()).toEqual(['restored.jpg']);
  });

  test('a restore keeps the install token', async () => {
    await services.flags.setItem('installToken', 'token');
    await chooseFile(backupBytes);
    await confirmRestore();
    await screen.findByText('Logbook restored');
    expect(await services.flags.getItem('installToken')).toBe('token');
  });

  test('an invalid fourth compound is named, and the logbook is unchanged', async () => {
    await chooseFile(editDocument(backupBytes, ({ tables }) => (tables.compounds[3].unit = 'oz')));
    expect(await screen.findByText('Compounds, entry 4: “Unit” is not valid.')).toBeVisible();
    expect(listCompoundNames()).toEqual(['Tirzepatide']);
  });

  test('a truncated file is called incomplete, and the logbook is unchanged', async () => {
    await chooseFile(backupBytes.slice(0, 1_000));
    expect(await screen.findByText(/^It’s incomplete/)).toBeVisible();
    expect(listCompoundNames()).toEqual(['Tirzepatide']);
  });

  test('the CSV export is called a CSV export', async () => {
    await chooseFile(zipSync({ 'dose_logs.csv': new Uint8Array() }));
    expect(await screen.findByText(/^It’s a CSV export/)).toBeVisible();
  });

  test('another file can be chosen after a refusal', async () => {
    await chooseFile(new Uint8Array(100));
    await chooseFile(backupBytes, 'Choose another file');
    expect(await screen.findByText('Ready to restore')).toBeVisible();
  });

  test('a cancelled picker shows no error', async () => {
    await chooseFile(null);
    expect(screen.getByText('Bring your logbook back')).toBeVisible();
  });

  test('an unreadable file says what to try', async () => {
    services.fileExchange.injectFailure('readBytes');
    await chooseFile(backupBytes);
    expect(await screen.findByText(/^The file couldn’t be read/)).toBeVisible();
  });

  test('a missing photo is pointed out before the restore', async () => {
    await chooseFile(zipSync({ 'logbook.json': unzipSync(backupBytes)['logbook.json'] }));
    expect(await screen.findByText(/^1 photo has no picture/)).toBeVisible();
  });

  test('a failed restore says so and can be repeated', async () => {
    services.photos.injectFailure('appendBytes');
    await chooseFile(backupBytes);
    await confirmRestore();
    await screen.findByText('The restore didn’t finish');
    await confirmRestore();
    expect(await screen.findByText('Logbook restored')).toBeOnTheScreen();
  });
});

describe('at first launch', () => {
  beforeEach(async () => {
    services = await renderApp({ isFirstLaunch: true });
    await pressControl('I understand and accept');
    await pressControl('Restore from a backup');
    await chooseFile(backupBytes);
    await pressControl('Restore this backup');
    await screen.findByText('Logbook restored');
  });

  test('a restore leads to Today, with no way back to first launch', () => {
    expect(screen).toHavePathname('/');
    expect(router.canGoBack()).toBe(false);
  });

  test('a restore asks for permission and rebuilds the reminders', async () => {
    await waitFor(() =>
      expect(services.notifications.listPending()[0]?.fireAt).toEqual(new Date(2027, 0, 18, 8)),
    );
  });
});
