import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { after } from 'node:test';

// Where Debian keeps Kannel and its fake carrier.
const PATH = [process.env.PATH, '/usr/sbin', '/usr/lib/kannel/test'].join(delimiter);

/** A folder that is removed when the test file ends. */
export const scratchFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), 'kushal-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
};

/** Runs a program until the test or file that started it ends. `output()` is all that it has printed. */
export const startProgram = async (command, args, { cwd = scratchFolder() } = {}) => {
  const child = spawn(command, args, { cwd, env: { ...process.env, PATH } });
  const stop = () => child.kill('SIGKILL');
  let printed = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', text => (printed += text));

  after(stop);
  process.on('exit', stop);
  await once(child, 'spawn').catch(cause => {
    throw new Error(`${command} must be installed and on PATH.`, { cause });
  });
  return { output: () => printed, stop };
};
