/** The command in docs/gateway.md. */
export function buildPairingCommand(apiUrl: string, code: string): string {
  return `eavelight-gateway pair --server ${apiUrl} ${code}`;
}
