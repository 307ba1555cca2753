import { startApiProcess } from '../../dev/runner/apiProcess';
import { type Account, receiveSignInCode, signIn } from '../../dev/seed/accounts';

export interface DevServer {
  url: string;
  /** Runs `requestCode` and returns the sign-in code in the mail that it causes. */
  receiveSignInCode: (email: string, requestCode: () => Promise<void>) => Promise<string>;
  signIn: (email: string) => Promise<Account>;
  /** Resolves when the process has ended and dropped its database. */
  close: () => Promise<void>;
}

/** Starts the real server on a free port and a new database. */
export async function startDevServer(): Promise<DevServer> {
  let isClosing = false;
  const { url, stop } = await startApiProcess(['--temporary-database', '--port=0'], (line) => {
    // Dropping the database fails the handlers that are still running.
    if (!isClosing) process.stderr.write(`${line}\n`);
  });
  return {
    url,
    receiveSignInCode: (email, requestCode) => receiveSignInCode(url, email, requestCode),
    signIn: (email) => signIn(url, { email, displayName: 'Pat' }),
    close() {
      isClosing = true;
      return stop();
    },
  };
}
