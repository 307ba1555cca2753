import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  confirmAction,
  Divider,
  ListRow,
  promptForName,
  runWithErrorToast,
  SectionCard,
} from '../../components';
import { useSyncEngine, useSyncState } from '../../sync';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'account' });
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const user = useSyncState((state) => state.user);
  const pendingEditCount = useSyncState((state) => state.pendingEditCount);

  async function renameUser(): Promise<void> {
    const displayName = await promptForName({
      title: t('rename'),
      label: t('name'),
      hint: t('nameHint'),
      initialName: user?.displayName,
    });
    if (displayName === null || displayName === user?.displayName) return;
    await engine.updateUser({ displayName });
  }

  async function confirmSignOut(action: 'signOut' | 'signOutAll'): Promise<void> {
    const paragraphs = [
      pendingEditCount > 0 && t('pendingEdits', { count: pendingEditCount }),
      t(`${action}Message`),
    ];
    const isConfirmed = await confirmAction({
      title: t(`${action}Title`),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t(action),
    });
    if (isConfirmed) await engine[action]();
  }

  return (
    <SectionCard icon="person" title={t('title')}>
      <ListRow
        icon="id-card"
        title={t('name')}
        subtitle={user?.displayName}
        onPress={() => runWithErrorToast(renameUser)}
      />
      <ListRow icon="mail" title={t('email')} subtitle={user?.email} />
      <Divider />
      <ListRow
        icon="log-out"
        title={t('signOut')}
        hasChevron={false}
        onPress={() => runWithErrorToast(() => confirmSignOut('signOut'))}
      />
      <ListRow
        icon="phone-portrait"
        title={t('signOutAll')}
        hasChevron={false}
        onPress={() => runWithErrorToast(() => confirmSignOut('signOutAll'))}
      />
      <ListRow
        isDestructive
        icon="trash"
        title={t('delete')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SectionCard>
  );
}
