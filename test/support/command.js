import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');

/** Starts one of the project's commands as a process of its own, with only the given settings. */
export function startCommand(script, { args = [], env } = {}) {
  const { PATH, HOME, PGPASSWORD } = process.env;
  const child = spawn(process.execPath, [script, ...args], { cwd: ROOT, env: { PATH, HOME, PGPASSWORD, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      child.emit('output');
    });
  }
  const ended = once(child, 'close').then(([code]) => ({ code, output: output.trim() }));

  async function printed(pattern) {
    while (!pattern.test(output)) {
      const { code } = await Promise.race([once(child, 'output'), ended]);
      if (code !== undefined) throw new Error(`${script} ended before it printed ${pattern}:\n${output}`);
    }
    return output;
  }

  function stop(signal) {
    child.kill(signal);
    return ended;
  }

  return { pid: child.pid, ended, printed, stop };
}

export const runCommand = (script, options) => startCommand(script, options).ended;
