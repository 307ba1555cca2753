import { type RunningProcess, startProcess } from './childProcess';

export interface ApiProcess extends RunningProcess {
  url: string;
}

/** Starts the server's dev entry point with the command-line arguments `serverArguments`. */
export async function startApiProcess(
  serverArguments: string[],
  onOutput: (line: string) => void,
): Promise<ApiProcess> {
  const server = await startProcess({
    command: 'poetry',
    args: ['-C', 'server', 'run', 'python', '../dev/server/main.py', ...serverArguments],
    readyPattern: /(?<=API listening on )\S+/,
    onOutput,
  });
  return { ...server, url: server.readyMatch[0] };
}
