import {
  type ApiClient,
  applyChangePage,
  createEmptyRecords,
  type NetworkRecords,
  pullChanges,
} from '@eavelight/api';

export async function downloadRecords(api: ApiClient, networkId: string): Promise<NetworkRecords> {
  let records = createEmptyRecords(await api.getNetwork(networkId));
  await pullChanges(api, {
    networkId,
    cursor: null,
    onPage(page) {
      records = applyChangePage(records, page);
    },
  });
  return records;
}
