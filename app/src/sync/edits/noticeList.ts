import { sortBy } from 'es-toolkit';

import type { KeyValueStorage } from '../dependencies';
import { readAllEntries } from '../storage/scopedStorage';
import { parseValue, serializeValue } from '../storage/storedValue';
import type { Edit, SyncNotice } from './edit';
import { noticeSchema } from './editSchemas';

export type Rejection = Pick<SyncNotice, 'code' | 'message'>;

type RejectedEdit = Pick<SyncNotice, 'id' | 'networkId' | 'edit' | 'subjectName'>;

function createCorruptionNotice(id: string): SyncNotice {
  return {
    id,
    networkId: null,
    edit: { kind: 'unreadable' },
    subjectName: null,
    code: 'storage_corrupt',
    message: 'The stored edit cannot be parsed.',
    dependents: [],
    rejectedAt: new Date().toISOString(),
  };
}

/** One user's persisted notices, oldest first. */
export class NoticeList {
  notices: readonly SyncNotice[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onChange: () => void,
  ) {}

  async load(): Promise<void> {
    const entries = await readAllEntries(this.storage);
    const notices = entries.map(
      ([id, text]) => parseValue(text, noticeSchema) ?? createCorruptionNotice(id),
    );
    this.notices = sortBy(notices, ['rejectedAt']);
  }

  /** Keeps the first notice for an edit, which is rejected again after an interrupted removal. */
  async addNotice(
    { id, networkId, edit, subjectName }: RejectedEdit,
    { code, message }: Rejection,
    dependents: Edit[] = [],
  ): Promise<void> {
    if (this.notices.some((notice) => notice.id === id)) return;
    const rejectedAt = new Date().toISOString();
    const notice = { id, networkId, edit, subjectName, code, message, dependents, rejectedAt };
    await this.saveNotice(notice);
  }

  addCorruptionNotice(id: string): Promise<void> {
    return this.saveNotice(createCorruptionNotice(id));
  }

  async removeNotice(id: string): Promise<void> {
    this.notices = this.notices.filter((notice) => notice.id !== id);
    this.onChange();
    await this.storage.removeItem(id);
  }

  private async saveNotice(notice: SyncNotice): Promise<void> {
    await this.storage.setItem(notice.id, serializeValue(notice));
    this.notices = [...this.notices, notice];
    this.onChange();
  }
}
