import { createFakeFileExchange, type FakeFileExchange } from '../fakes/createFakeFileExchange';
import { getFileBytes } from '../fakes/memoryFiles';

/** Shares a file as a download and picks one through a file input. */
export function createBrowserFileExchange(): FakeFileExchange {
  const fake = createFakeFileExchange();
  const { shareExport, pickFile } = fake;

  fake.shareExport = async (fileName) => {
    await shareExport(fileName);
    downloadFile(fileName, getFileBytes(fake.cachedExports, fileName));
  };
  fake.pickFile = async () => {
    fake.nextPickedFile ??= await promptForFile();
    return pickFile();
  };
  return fake;
}

function downloadFile(fileName: string, bytes: Uint8Array): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: 'application/zip' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function promptForFile(): Promise<Uint8Array | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  return file ? new Uint8Array(await file.arrayBuffer()) : null;
}
