import { browserDatabase } from './browserDatabase.web';

const files = browserDatabase('media', 'files');
const uris = new Map();

async function read(name) {
  const bytes = await files.read(name);
  return bytes && new Blob([bytes], { type: name.endsWith('.mp4') ? 'video/mp4' : 'image/jpeg' });
}

const decode = async (file) =>
  /^image\/hei[cf]/.test(file.type) ? (await import('./heic.web')).decodeHeic(file) : createImageBitmap(file);

export const mediaStore = {
  async importPhoto(name, { file }, longestSide) {
    const bitmap = await decode(file);
    const scale = Math.min(1, longestSide / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
    const context = Object.assign(canvas.getContext('2d'), { fillStyle: 'white', imageSmoothingQuality: 'high' });
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    await files.write(name, await (await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 })).arrayBuffer());
  },
  write: files.write,
  async uriOf(name) {
    const blob = !uris.has(name) && (await read(name));
    if (blob) uris.set(name, URL.createObjectURL(blob));
    return uris.get(name);
  },
  formPart: read,
  list: files.list,
  async remove(name) {
    URL.revokeObjectURL(uris.get(name));
    uris.delete(name);
    await files.remove(name);
  },
};
