import {
  type ApiClient,
  createEmptyRecords,
  type NetworkRecords,
  pullChanges,
  RecordsDraft,
} from '@eavelight/api';

export async function downloadRecords(api: ApiClient, networkId: string): Promise<NetworkRecords> {
  const draft = new RecordsDraft(createEmptyRecords(await api.getNetwork(networkId)));
  await pullChanges(api, { networkId, cursor: null, onPage: (page) => draft.applyPage(page) });
  return draft.records;
}
