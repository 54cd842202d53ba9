import { existsSync, mkdtempSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The file system library over a real folder, as strict as it is on iOS.
export const root = mkdtempSync(join(tmpdir(), 'kushal phone '));
export const CachesDirectoryPath = `${root}/Caches`;
export const DocumentDirectoryPath = `${root}/Documents`;

export const { copyFile, stat } = fs;
export const downloadFile = jest.fn();
export const exists = async path => existsSync(path);
export const mkdir = jest.fn(path => fs.mkdir(path, { recursive: true }));
export const unlink = path => fs.rm(path, { recursive: true });

export const moveFile = async (from, to) => {
  if (existsSync(to)) throw new Error('An item with the same name already exists.');
  await fs.rename(from, to);
};

export const read = async (path, length, position, encoding) =>
  (await fs.readFile(path)).subarray(position, position + length).toString(encoding);
