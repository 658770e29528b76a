import { readdirSync } from 'node:fs';

/** Imports every file in a folder whose name ends with `suffix`, in name order. */
export function importFolder(folderUrl, suffix) {
  const names = readdirSync(folderUrl)
    .filter((name) => name.endsWith(suffix))
    .sort();
  return Promise.all(
    names.map(async (name) => ({
      name: name.slice(0, -suffix.length),
      module: await import(new URL(name, folderUrl)),
    })),
  );
}

/** The default exports of those files, with lists flattened. */
export const collectDefaults = async (folderUrl, suffix) =>
  (await importFolder(folderUrl, suffix)).flatMap((file) => file.module.default);
