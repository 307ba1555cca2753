import { v4 } from 'uuid';

/** `crypto.randomUUID` is missing when the console is opened over HTTP on a LAN address. */
export function createId(): string {
  return v4();
}
