import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import { useSyncState } from '../../sync';
import { SyncSheet } from './SyncSheet';

/** An upload that ends sooner than this never shows the indicator. */
const SLOW_UPLOAD_MS = 2000;

function useIsUploadSlow(hasPendingEdits: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!hasPendingEdits) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_UPLOAD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [hasPendingEdits]);
  return isSlow;
}

/** A header button that appears only when sync needs explaining, and opens the sync sheet. */
export function SyncIndicator(): ReactElement {
  const { t } = useTranslation('networks', { keyPrefix: 'sync' });
  const isOnline = useSyncState((state) => state.isOnline);
  const pendingEditCount = useSyncState((state) => state.pendingEditCount);
  const noticeCount = useSyncState((state) => state.notices.length);
  const isUploadSlow = useIsUploadSlow(pendingEditCount > 0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderButton(): ReactElement | null {
    const onPress = (): void => setIsSheetOpen(true);
    if (noticeCount > 0)
      return (
        <IconButton
          icon="alert-circle"
          color="danger"
          label={t('rejected', { count: noticeCount })}
          onPress={onPress}
        />
      );
    if (isUploadSlow || (!isOnline && pendingEditCount > 0)) {
      return (
        <IconButton
          icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
          color="warning"
          label={t('waiting', { count: pendingEditCount })}
          onPress={onPress}
        />
      );
    }
    if (!isOnline)
      return (
        <IconButton
          icon="cloud-offline-outline"
          color="muted"
          label={t('offline')}
          onPress={onPress}
        />
      );
    return null;
  }

  return (
    <>
      {renderButton()}
      <SyncSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
