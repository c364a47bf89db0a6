import { createStore, promisifyRequest, type UseStore } from 'idb-keyval';

export const databaseStore = createStore('cadra-database', 'files');
export const photoStore = createStore('cadra-photos', 'files');

/** Commits explicitly, because a page that reloads aborts a transaction that is still open. */
export function storeFile(store: UseStore, fileName: string, bytes: Uint8Array): Promise<void> {
  return store('readwrite', (objectStore) => {
    objectStore.put(bytes, fileName);
    objectStore.transaction.commit();
    return promisifyRequest(objectStore.transaction);
  });
}
