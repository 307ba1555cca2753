import { GatewayError } from '../logger';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Returns the origin of a typed or pasted address. The default scheme is HTTPS. */
export function parseServerUrl(text: string): string {
  const address = text.includes('://') ? text.trim() : `https://${text.trim()}`;
  const url = URL.canParse(address) ? new URL(address) : null;
  if (!url || !['https:', 'http:'].includes(url.protocol)) {
    throw new GatewayError('--server must be a web address, such as https://lights.example.com.');
  }
  if (url.protocol === 'http:' && !LOOPBACK_HOSTNAMES.includes(url.hostname)) {
    throw new GatewayError("--server must start with https://, to protect the network's keys.");
  }
  return url.origin;
}
