import { useEffect, useState } from 'react';

import { hideToast, useOverlayStore } from '../../components/overlays/overlayStore';
import { type SyncNotice, useNetwork, useSyncState } from '../../sync';

interface NoticePrompt {
  /** Stays set after the notice is dismissed, while its sheet closes. */
  notice: SyncNotice | null;
  isOpen: boolean;
  /** Closes the prompt and keeps the notice, which prompts again when the network next opens. */
  postponeNotice: () => void;
}

/** Selects the open network's notices with `code`, one at a time, while no other sheet is open. */
export function useNoticePrompt(code: SyncNotice['code']): NoticePrompt {
  const networkId = useNetwork().id;
  const [notice, setNotice] = useState<SyncNotice | null>(null);
  const [postponedIds, setPostponedIds] = useState<readonly string[]>([]);
  const isScreenClear = useOverlayStore(
    ({ hostIds, dialogs }) => hostIds.length <= 1 && dialogs.length === 0,
  );
  const nextNotice = useSyncState(({ notices }) =>
    notices.find(
      (candidate) =>
        candidate.networkId === networkId &&
        candidate.code === code &&
        !postponedIds.includes(candidate.id),
    ),
  );
  if (nextNotice && nextNotice.id !== notice?.id && isScreenClear) setNotice(nextNotice);

  // The toast that confirmed the rejected edit may still be visible.
  useEffect(() => {
    if (notice) hideToast();
  }, [notice]);

  return {
    notice,
    isOpen: notice !== null && notice.id === nextNotice?.id,
    postponeNotice: () => setPostponedIds(notice ? [...postponedIds, notice.id] : postponedIds),
  };
}
