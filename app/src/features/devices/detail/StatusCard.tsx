import type { CommandTarget, Device } from '@eavelight/api';
import { describeLastSeen } from '@eavelight/core/text';
import { BLINK_SECONDS } from '@eavelight/controller';
import { delay } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, LedRow, ListRow, useCurrentTime } from '../../../components';
import { useDeviceHealth, useLightCommands } from '../../../control';
import { TargetSlider } from '../../groups/TargetControls';
import { useLightPreview } from '../../groups/useLightPreview';
import { BlinkButton } from '../BlinkButton';
import { DeviceAvatar } from '../DeviceAvatar';

export function StatusCard({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation('devices');
  const { id, name, kind, capabilities } = device;
  const target: CommandTarget = { kind: 'device', id };
  const commands = useLightCommands();
  const preview = useLightPreview(target);
  const { state, lastSeenAt } = useDeviceHealth(device);
  // Renders periodically, which keeps the age of `lastSeenAt` current.
  useCurrentTime();

  async function blinkDevice(): Promise<void> {
    if (await commands.blink(id)) await delay(BLINK_SECONDS * 1000);
  }

  return (
    <Card>
      <ListRow
        leading={
          <DeviceAvatar kind={kind} isOnline={state === 'online'} hasError={state === 'failed'} />
        }
        title={t(`statuses.${state}`)}
        subtitle={describeLastSeen(lastSeenAt)}
        trailing={<BlinkButton name={name} onBlink={blinkDevice} />}
      />
      {kind === 'light' && <LedRow {...preview} />}
      {capabilities.includes('dim') && (
        <TargetSlider target={target} name={name} field="brightness" />
      )}
      {capabilities.includes('speed') && (
        <TargetSlider target={target} name={name} field="fanSpeed" />
      )}
    </Card>
  );
}
