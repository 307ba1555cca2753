import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

export const ROOT_DIRECTORY = join(__dirname, '..', '..');

export interface ProcessOptions {
  command: string;
  args: string[];
  /** Relative to the repository's root. */
  directory?: string;
  environment?: Record<string, string>;
  /** Matches the output line that the process prints when it is ready. */
  readyPattern: RegExp;
  /** Receives each line that follows the ready line. */
  onOutput: (line: string) => void;
}

export interface RunningProcess {
  readyMatch: RegExpMatchArray;
  exit: Promise<void>;
  stop: () => Promise<void>;
}

/** Resolves when the process is ready. Rejects with its output if it exits before that. */
export function startProcess(options: ProcessOptions): Promise<RunningProcess> {
  const child = spawn(options.command, options.args, {
    cwd: join(ROOT_DIRECTORY, options.directory ?? '.'),
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killChild = (): void => void child.kill();
  process.once('exit', killChild);
  const exit = new Promise<void>((resolve) => child.once('close', () => resolve()));
  void exit.then(() => process.off('exit', killChild));
  const stop = (): Promise<void> => {
    killChild();
    return exit;
  };

  return new Promise((resolve, reject) => {
    const startupLines: string[] = [];
    let isReady = false;
    function handleLine(line: string): void {
      if (isReady) return options.onOutput(line);
      startupLines.push(line);
      const readyMatch = stripVTControlCharacters(line).match(options.readyPattern);
      if (!readyMatch) return;
      isReady = true;
      resolve({ readyMatch, exit, stop });
    }
    for (const input of [child.stdout, child.stderr])
      createInterface({ input }).on('line', handleLine);
    child.once('error', reject);
    child.once('close', (exitCode) => {
      reject(
        new Error(startupLines.join('\n') || `${options.command} exited with code ${exitCode}.`),
      );
    });
  });
}
