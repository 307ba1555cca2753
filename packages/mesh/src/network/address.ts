export const UNASSIGNED_ADDRESS = 0x0000;
export const ALL_NODES_ADDRESS = 0xffff;

export function isUnicastAddress(address: number): boolean {
  return address >= 0x0001 && address <= 0x7fff;
}

/** Includes the fixed group addresses, such as `ALL_NODES_ADDRESS`. */
export function isGroupAddress(address: number): boolean {
  return address >= 0xc000 && address <= ALL_NODES_ADDRESS;
}

export function formatAddress(address: number): string {
  return `0x${address.toString(16).toUpperCase().padStart(4, '0')}`;
}
