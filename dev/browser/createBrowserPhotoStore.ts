import { del, entries } from 'idb-keyval';
import { createFakePhotoStore, type FakePhotoStore } from '../fakes/createFakePhotoStore';
import { getFileBytes } from '../fakes/memoryFiles';
import { photoStore, storeFile } from './browserStorage';

/** The in-memory store, mirrored to IndexedDB and displayed through object URLs. */
export async function createBrowserPhotoStore(): Promise<FakePhotoStore> {
  const fake = createFakePhotoStore();
  const objectUrls = new WeakMap<Uint8Array, string>();
  for (const [fileName, bytes] of await entries<string, Uint8Array>(photoStore)) {
    fake.files.set(fileName, bytes);
  }

  return {
    ...fake,
    async importCapture(captureUri, fileName) {
      const bytes = new Uint8Array(await (await fetch(captureUri)).arrayBuffer());
      await fake.importCapture(captureUri, fileName);
      fake.files.set(fileName, bytes);
      await storeFile(photoStore, fileName, bytes);
    },
    findUri(fileName) {
      const bytes = fake.files.get(fileName);
      if (!bytes) return null;
      const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
      objectUrls.set(bytes, objectUrl);
      return objectUrl;
    },
    createFile(fileName) {
      const file = fake.createFile(fileName);
      return {
        ...file,
        close() {
          file.close();
          void storeFile(photoStore, fileName, getFileBytes(fake.files, fileName));
        },
      };
    },
    deleteFile(fileName) {
      fake.deleteFile(fileName);
      void del(fileName, photoStore);
    },
  };
}
