const STORE = 'files';
const uris = new Map();
let database;

function open() {
  const request = indexedDB.open('media', 1);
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

async function read(name) {
  const bytes = await transact('readonly', (store) => store.get(name));
  return bytes && new Blob([bytes], { type: name.endsWith('.mp4') ? 'video/mp4' : 'image/jpeg' });
}

const write = (name, arrayBuffer) => transact('readwrite', (store) => store.put(arrayBuffer, name));

export const mediaStore = {
  async importPhoto(name, { file }, longestSide) {
    const bitmap = await createImageBitmap(file);
    const scale = Math.min(1, longestSide / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
    const context = Object.assign(canvas.getContext('2d'), { fillStyle: 'white', imageSmoothingQuality: 'high' });
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    await write(name, await (await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 })).arrayBuffer());
  },
  write,
  async uriOf(name) {
    const blob = !uris.has(name) && (await read(name));
    if (blob) uris.set(name, URL.createObjectURL(blob));
    return uris.get(name);
  },
  formPart: read,
  list: () => transact('readonly', (store) => store.getAllKeys()),
  async remove(name) {
    URL.revokeObjectURL(uris.get(name));
    uris.delete(name);
    await transact('readwrite', (store) => store.delete(name));
  },
};
