import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '../../..');

/** A copy of only what the server ships with: no dev/, no test/ and no .env. */
export const copyRelease = async () => {
  const folder = await mkdtemp(join(tmpdir(), 'kushal-release-'));
  for (const name of ['package.json', 'rules', 'server']) {
    await cp(join(ROOT, name), join(folder, name), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  return folder;
};

/** Runs an npm script in a release, with no setting but those in `env`. */
export const runScript = (folder, env, script, ...args) => {
  const inherited = Object.entries(process.env).filter(([name]) => /^(PATH|HOME|PG.*)$/.test(name));
  const child = spawn('npm', ['run', '--silent', '--no-update-notifier', script, '--', ...args], {
    cwd: folder,
    env: { ...Object.fromEntries(inherited), ...env },
    // A group of its own, so that a kill reaches the server and not only npm.
    detached: true,
  });
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (printed += text));
  }

  const killGroup = () => child.exitCode ?? child.signalCode ?? process.kill(-child.pid, 'SIGKILL');
  process.on('exit', killGroup);
  const ended = once(child, 'close').then(([exitCode]) => {
    process.off('exit', killGroup);
    return { exitCode, printed };
  });

  const kill = () => {
    killGroup();
    return ended;
  };
  return { ended, kill, printed: () => printed };
};
