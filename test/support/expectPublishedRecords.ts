import type { NetworkRecords } from '@eavelight/api';

/** Compares a phone's records with the server's, except for the two fields that may lag. */
export function expectPublishedRecords(actual: NetworkRecords, expected: NetworkRecords): void {
  const { revision, updatedAt } = expected.network;
  expect({ ...actual, network: { ...actual.network, revision, updatedAt } }).toEqual(expected);
}
