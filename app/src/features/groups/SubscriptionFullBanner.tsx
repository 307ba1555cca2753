import type { Group } from '@eavelight/api';
import { createConfigurationMapper, getGroupDevices } from '@eavelight/core';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useRecords } from '../../sync';

const MAX_NAME_COUNT = 3;

/** Names the devices whose subscription list had no room for the address of `group`. */
export function SubscriptionFullBanner({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation('groups');
  const devices = useRecords((records) => getGroupDevices(records, group.id));
  const address = group.meshGroupAddress;
  const getRejectingNames = useMemo(
    () =>
      createConfigurationMapper(devices, ({ name }, configuration) =>
        configuration?.rejectedGroupAddresses.includes(address) ? name : null,
      ),
    [devices, address],
  );
  const deviceNames = useRecords(({ configurations }) =>
    getRejectingNames(configurations).filter((name) => name !== null),
  );
  if (deviceNames.length === 0) return null;

  const firstNames = deviceNames.slice(0, MAX_NAME_COUNT).join(', ');
  const omittedCount = deviceNames.length - MAX_NAME_COUNT;
  const names =
    omittedCount > 0 ? t('moreNames', { names: firstNames, count: omittedCount }) : firstNames;
  return <Banner message={t('subscriptionFull', { names, count: deviceNames.length })} />;
}
