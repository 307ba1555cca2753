import { isStandardColorLight } from '@eavelight/controller';
import {
  getGroupCapabilities,
  getGroupTarget,
  getTargetDevices,
  isGatewayReady,
} from '@eavelight/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useRecords } from '../../sync';

/** Says what the lights of `groupId` cannot do with an effect on their own. */
export function MotionNotice({ groupId }: { groupId: string | null }): ReactElement | null {
  const { t } = useTranslation('effects');
  const devices = useRecords((records) => getTargetDevices(records, getGroupTarget(groupId)));
  const isGatewayStreaming = useRecords(({ network }) => isGatewayReady(network));

  function getMessage(): string | null {
    const capabilities = getGroupCapabilities(devices);
    if (!capabilities.dim) return t('notices.noLights');
    if (!capabilities.rgb) return t('notices.whiteOnly');
    const count = devices.filter(isStandardColorLight).length;
    return count === 0 || isGatewayStreaming ? null : t('notices.motion', { count });
  }

  const message = getMessage();
  return message === null ? null : (
    <Banner tone="info" icon="information-circle" message={message} />
  );
}
