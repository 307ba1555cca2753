import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  FieldRow,
  ListRow,
  runWithErrorToast,
  Sheet,
  showToast,
  Text,
} from '../../components';
import { getErrorMessage } from '../../i18n';
import { type SyncNotice, useSyncEngine, useSyncState } from '../../sync';

/** A user who loses a permission while offline gets one notice for each edit. */
const MAX_VISIBLE_NOTICE_COUNT = 10;

function RejectedEditCard({ notice }: { notice: SyncNotice }): ReactElement {
  const { t } = useTranslation(['networks', 'common']);
  const engine = useSyncEngine();
  const action = t(`sync.edits.${notice.edit.kind}`);
  return (
    <Card hasError>
      <View className="gap-0.5">
        <Text weight="semibold">
          {notice.subjectName
            ? t('sync.noticeTitle', { action, name: notice.subjectName })
            : action}
        </Text>
        <Text variant="secondary" color="muted">
          {getErrorMessage(notice.code)}
        </Text>
        {notice.dependents.length > 0 && (
          <Text variant="secondary" color="muted">
            {t('sync.dependents', { count: notice.dependents.length })}
          </Text>
        )}
      </View>
      <FieldRow>
        <Button
          isCompact
          variant="secondary"
          label={t('common:dismiss')}
          onPress={() => runWithErrorToast(() => engine.dismissNotice(notice.id))}
        />
        {notice.edit.kind !== 'unreadable' && (
          <Button
            isCompact
            variant="secondary"
            label={t('common:tryAgain')}
            onPress={() => runWithErrorToast(() => engine.retryNotice(notice.id))}
          />
        )}
      </FieldRow>
    </Card>
  );
}

export function SyncSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('networks', { keyPrefix: 'sync' });
  const engine = useSyncEngine();
  const isOnline = useSyncState((state) => state.isOnline);
  const pendingEditCount = useSyncState((state) => state.pendingEditCount);
  const notices = useSyncState((state) => state.notices);
  const [isSyncing, setIsSyncing] = useState(false);
  const isSettled = isOnline && pendingEditCount === 0;

  async function synchronizeEdits(): Promise<void> {
    setIsSyncing(true);
    const isSynchronized = await engine.synchronize();
    setIsSyncing(false);
    if (!isSynchronized) showToast({ tone: 'info', message: t('stillOffline') });
  }

  async function dismissNotices(): Promise<void> {
    for (const { id } of notices) await engine.dismissNotice(id);
  }

  return (
    <Sheet
      title={t('title')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        !isSettled && (
          <Button
            icon="sync"
            label={t('syncNow')}
            isLoading={isSyncing}
            onPress={() => void synchronizeEdits()}
          />
        )
      }
    >
      {!isOnline && (
        <ListRow icon="cloud-offline" title={t('offline')} subtitle={t('offlineDetail')} />
      )}
      {pendingEditCount > 0 && (
        <ListRow
          icon="cloud-upload"
          title={t('waiting', { count: pendingEditCount })}
          subtitle={t('waitingDetail')}
        />
      )}
      {isSettled && notices.length === 0 && (
        <ListRow icon="cloud-done" title={t('upToDate')} subtitle={t('upToDateDetail')} />
      )}
      {notices.length > 1 && (
        <Button
          variant="secondary"
          label={t('dismissAll', { count: notices.length })}
          onPress={() => runWithErrorToast(dismissNotices)}
        />
      )}
      {notices.slice(0, MAX_VISIBLE_NOTICE_COUNT).map((notice) => (
        <RejectedEditCard key={notice.id} notice={notice} />
      ))}
    </Sheet>
  );
}
