import { readdir } from 'node:fs/promises';

/** The export called `name` of each module in a folder, so a new route or job is one new file. */
export const loadFolder = async (folderUrl, name) => {
  const files = (await readdir(folderUrl)).filter(file => file.endsWith('.js')).sort();
  const load = async file => {
    const module = await import(new URL(file, folderUrl));
    if (!module[name]) throw new Error(`${file} must export \`${name}\`.`);
    return module[name];
  };
  return (await Promise.all(files.map(load))).flat();
};
