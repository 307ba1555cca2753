import { ApiError } from '@eavelight/api';

import type { QueuedEdit } from './edit';
import type { EditQueue } from './editQueue';
import { KeyUnavailableError } from './sendEdit';

interface UploadOptions {
  /** Null selects the edits of the user's profile. */
  networkId: string | null;
  send: (entry: QueuedEdit) => Promise<unknown>;
  /** Must remove or replace `entry`, or throw. */
  onRejection: (entry: QueuedEdit, error: ApiError | KeyUnavailableError) => Promise<void>;
}

/** A 401 is not a rejection: the edit waits for that user's next sign-in. */
function isRejection(error: unknown): error is ApiError | KeyUnavailableError {
  if (error instanceof KeyUnavailableError) return true;
  return error instanceof ApiError && error.isRejection;
}

/** Uploads in order until no edit is left. Rejects at the first failure that a retry may resolve. */
export async function uploadEdits(
  queue: EditQueue,
  { networkId, send, onRejection }: UploadOptions,
): Promise<void> {
  for (;;) {
    const entry = await queue.beginUpload(networkId);
    if (!entry) return;
    try {
      await send(entry);
      await queue.acknowledgeEntry(entry);
    } catch (error) {
      if (!isRejection(error)) throw error;
      await onRejection(entry, error);
    }
  }
}
