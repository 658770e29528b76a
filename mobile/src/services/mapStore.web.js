// IndexedDB, because Cache Storage is missing on a plain-HTTP address such as a home server's.
const STORE = 'pieces';
let database;

function open() {
  const request = indexedDB.open('map', 1);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE);
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function transact(mode, act) {
  const transaction = (await (database ??= open())).transaction(STORE, mode);
  const request = act(transaction.objectStore(STORE));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

export const mapStore = {
  list: () => transact('readonly', (store) => store.getAllKeys()),
  read: (name) => transact('readonly', (store) => store.get(name)),
  write: (name, bytes) => transact('readwrite', (store) => store.put(bytes, name)),
  remove: (name) => transact('readwrite', (store) => store.delete(name)),
};
