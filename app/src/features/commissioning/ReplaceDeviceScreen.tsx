import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommissioning } from '../../control';
import type { ScreenProps } from '../../navigation/paramLists';
import { useRecords } from '../../sync';
import { DeviceRemovedScreen } from '../devices/detail/DeviceRemovedScreen';
import { RemovalCard } from '../devices/detail/RemovalCard';
import { BlockerScreen } from './BlockerScreen';
import { ProgressStep } from './progress/ProgressStep';
import { ScanStep } from './scan/ScanStep';
import { useCandidates } from './scan/useCandidates';
import { useBlocker } from './useBlocker';

export function ReplaceDeviceScreen({
  route,
  navigation,
}: ScreenProps<'ReplaceDevice'>): ReactElement {
  const { deviceId, isRetry = false } = route.params;
  const { t } = useTranslation('commissioning');
  const keyPrefix = isRetry ? 'retrySetup' : 'replace';
  const oldDevice = useRecords((records) => records.devices[deviceId]);
  const commissioning = useCommissioning();
  const selection = useCandidates(commissioning.discovered);
  const blocker = useBlocker();
  const [job] = commissioning.jobs;

  if (job) {
    return (
      <ProgressStep
        title={t(`${keyPrefix}.progressTitle`, { name: job.name })}
        finishedTitle={t(`${keyPrefix}.finishedTitle`, { name: job.name })}
        finishedNotice={oldDevice && <RemovalCard device={oldDevice} isReplaced />}
        commissioning={commissioning}
        blocker={blocker}
        onDone={() => navigation.popTo('DeviceDetail', { deviceId: job.deviceId ?? deviceId })}
      />
    );
  }
  if (!oldDevice) return <DeviceRemovedScreen />;

  const { name } = oldDevice;
  const title = t(`${keyPrefix}.title`, { name });
  if (blocker) return <BlockerScreen title={title} blocker={blocker} />;
  return (
    <ScanStep
      isMultiple={false}
      title={title}
      scanMessage={t(`${keyPrefix}.scanMessage`)}
      hint={t(`${keyPrefix}.hint`)}
      submitLabel={t(`${keyPrefix}.submit`)}
      selection={selection}
      onBlink={commissioning.blink}
      onSubmit={() =>
        commissioning.start(
          selection.selected.map(({ uuid }) => ({
            uuid,
            name,
            groupIds: [],
            replacesDeviceId: deviceId,
          })),
        )
      }
    />
  );
}
