import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';

import { createFiles } from '../../../src/native/files.js';
import { pickDocuments } from '../../../src/native/pickDocuments.js';
import { pickPhotos } from '../../../src/native/pickPhotos.js';
import { createScratch } from '../../../src/native/scratch.js';
import { createSharing } from '../../../src/native/sharing.js';
import { downloadFile, mkdir, root } from './diskLibrary.js';

jest.mock('@dr.pogodin/react-native-fs', () => require('./diskLibrary.js'));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));

const leaveFile = (name, text) => {
  writeFileSync(`${root}/${name}`, text);
  return pathToFileURL(`${root}/${name}`).href;
};
const textAt = uri => readFileSync(fileURLToPath(uri), 'utf8');
const filesOnDisk = () =>
  readdirSync(root, { recursive: true, withFileTypes: true }).filter(entry => entry.isFile());

let scratch, files;
beforeEach(() => {
  readdirSync(root).forEach(name => rmSync(`${root}/${name}`, { recursive: true }));
  scratch = createScratch();
  files = createFiles(scratch);
});
afterAll(() => rmSync(root, { recursive: true }));

describe('files', () => {
  test('a file with any name is moved out of backups, read and removed with its folder', async () => {
    const uri = await files.keep(leaveFile('रिपोर्ट 100% #2.pdf', '%PDF-1.7'), 'uploads/1');

    expect(await files.find('uploads/1')).toBe(uri);
    expect([...(await files.readStart(uri, 4))]).toEqual([...Buffer.from('%PDF')]);
    expect(mkdir).toHaveBeenLastCalledWith(expect.any(String), {
      NSURLIsExcludedFromBackupKey: true,
    });

    await files.remove('uploads');
    await files.remove('uploads');
    expect(await files.find('uploads/1')).toBeNull();
    expect(await files.readStart(uri, 4)).toHaveLength(0);
    expect(filesOnDisk()).toEqual([]);
  });

  test('keeping a spent uri, or a file onto itself, does not lose what was kept', async () => {
    const picked = leaveFile('scan.jpg', 'scan');
    const uri = await files.keep(picked, 'uploads/1');

    expect(await files.keep(picked, 'uploads/1')).toBeNull();
    expect(await files.keep(uri, 'uploads/1')).toBe(uri);
    expect(textAt(uri)).toBe('scan');
  });

  const serve = (text, finish) =>
    downloadFile.mockImplementation(options => {
      writeFileSync(options.toFile, text);
      return { promise: finish(options) };
    });

  test('a download replaces the older copy', async () => {
    await files.keep(leaveFile('old', 'old'), 'records/1');
    serve('new', async () => ({ statusCode: 200 }));
    expect(textAt(await files.download('link', 'records/1'))).toBe('new');
  });

  test.each([
    ['is refused', async () => ({ statusCode: 404 })],
    ['breaks', () => Promise.reject(new Error('reset'))],
    ['breaks and waits to be resumed', ({ resumable }) => new Promise(() => resumable())],
  ])('a download that %s leaves no file', async (_how, finish) => {
    serve('half', finish);
    expect(await files.download('link', 'records/1')).toBeNull();
    expect(filesOnDisk()).toEqual([]);
  });
});

describe('pickers', () => {
  test('picked files are measured, and gone after the next start unless kept', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: leaveFile('a b', '123'), fileName: 'a.jpg' }],
    });
    pick.mockResolvedValue([{ uri: 'content://lent', name: 'b.pdf', size: null }]);
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: leaveFile('b', '12345') }]);

    expect((await pickPhotos(scratch)).files).toMatchObject([{ name: 'a.jpg', sizeBytes: 3 }]);
    expect((await pickDocuments(scratch)).files).toMatchObject([{ name: 'b.pdf', sizeBytes: 5 }]);

    await createScratch().newPath();
    expect(filesOnDisk()).toEqual([]);
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'others' }, 'failed'],
  ])('the photo picker answering %j is %s', async (answer, status) => {
    launchImageLibrary.mockResolvedValue(answer);
    expect(await pickPhotos(scratch)).toEqual({ status });
  });

  test('closing the file picker is a cancel, and a file that cannot be copied a failure', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' }).mockResolvedValue([{ uri: 'a' }]);
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space' }]);

    expect(await pickDocuments(scratch)).toEqual({ status: 'cancelled' });
    expect(await pickDocuments(scratch)).toEqual({ status: 'failed' });
  });
});

describe('sharing', () => {
  test.each([
    ['Sugar 3/1/2027', 'application/pdf', 'Sugar 3 1 2027.pdf'],
    ['X-ray.JPEG', 'image/jpeg', 'X-ray.jpg'],
    ['क'.repeat(120), 'image/png', `${'क'.repeat(60)}.png`],
  ])('a copy of "%s" gets a name that the receiver can open', async (name, mime, fileName) => {
    Share.open.mockResolvedValue({ success: true });
    const result = await createSharing(scratch).sendCopy({ uri: leaveFile('1', 'it'), name, mime });

    const [{ url }] = Share.open.mock.lastCall;
    expect(result).toEqual({ status: 'sent' });
    expect([basename(fileURLToPath(url)), textAt(url)]).toEqual([fileName, 'it']);
  });
});
