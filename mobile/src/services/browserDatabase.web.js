// IndexedDB, because Cache Storage is missing on a plain-HTTP address such as a home server's.

/** Values kept by name in the browser. `read` gives undefined for one that is missing. */
export function browserDatabase(databaseName, storeName) {
  let database;

  function open() {
    const request = indexedDB.open(databaseName, 1);
    request.onupgradeneeded = () => request.result.createObjectStore(storeName);
    return new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  }

  async function transact(mode, act) {
    const transaction = (await (database ??= open())).transaction(storeName, mode);
    const request = act(transaction.objectStore(storeName));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    list: () => transact('readonly', (store) => store.getAllKeys()),
    read: (name) => transact('readonly', (store) => store.get(name)),
    write: (name, value) => transact('readwrite', (store) => store.put(value, name)),
    remove: (name) => transact('readwrite', (store) => store.delete(name)),
  };
}
