import { ApiError } from '@eavelight/api';
import { DEFAULT_LIGHT_STATE } from '@eavelight/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BarHeader,
  Button,
  Card,
  EmptyState,
  House,
  NumberedSteps,
  Screen,
  SectionCard,
  useAsyncAction,
} from '../../components';
import type { ScreenProps } from '../../navigation/paramLists';
import { useNetwork, useNetworkSync, usePermission, useSyncState } from '../../sync';
import { OwnerOnlyScreen } from '../settings/OwnerOnlyScreen';
import { HandoverChecks } from './HandoverChecks';
import { InviteDetails } from './InviteDetails';
import { useMembershipActions, useMemberships } from './useMemberships';

export function HandoverScreen({ navigation }: ScreenProps<'Handover'>): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { name, role } = useNetwork();
  const networkSync = useNetworkSync();
  const canManage = usePermission('manage');
  const isUploaded = useSyncState((state) => state.isOnline && state.pendingEditCount === 0);
  const { createInvite } = useMembershipActions();
  // An installer cannot refetch memberships, so the accepted invite stays in the cache.
  const invite = useMemberships().data?.invites.find(({ isHandover }) => isHandover);
  const header = <BarHeader title={t('handover.title')} subtitle={name} />;

  const creation = useAsyncAction(async () => {
    // `pendingEditCount` omits the controller's reports, such as device configurations.
    if (!(await networkSync.pull()))
      throw new ApiError('unreachable', 'The edit queue was not uploaded.');
    await createInvite({ role: 'owner', isHandover: true });
  });

  if (invite && role === 'installer') {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          illustration={
            <Card isPadded={false}>
              <House state={{ ...DEFAULT_LIGHT_STATE, on: true }} />
            </Card>
          }
          title={t('handover.doneTitle')}
          message={t('handover.doneMessage', { name })}
        />
      </Screen>
    );
  }
  if (!canManage) return <OwnerOnlyScreen title={t('handover.title')} />;

  return (
    <Screen
      header={header}
      footer={
        !invite && (
          <Button
            icon="key"
            label={t('handover.create')}
            isDisabled={!isUploaded}
            isLoading={creation.isRunning}
            onPress={creation.run}
          />
        )
      }
    >
      {invite && (
        <SectionCard icon="hourglass" title={t('handover.waitingForCustomer')}>
          <InviteDetails invite={invite} />
        </SectionCard>
      )}
      {!(invite && isUploaded) && <HandoverChecks />}
      <SectionCard icon="swap-horizontal" title={t('handover.stepsTitle')}>
        <NumberedSteps steps={t('handover.steps', { returnObjects: true })} />
      </SectionCard>
    </Screen>
  );
}
