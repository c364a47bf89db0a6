import { execFileSync } from 'node:child_process';
import { dirname } from 'node:path';

/** Runs a script of this directory in `timeZone`, with JSON on its standard input and output. */
export function runInTimeZone(timeZone: string, scriptName: string, input: unknown): unknown {
  const output = execFileSync(process.execPath, ['--import', 'tsx', `testing/${scriptName}`], {
    cwd: dirname(__dirname),
    env: { ...process.env, TZ: timeZone },
    input: JSON.stringify(input),
    encoding: 'utf8',
  });
  return JSON.parse(output);
}
