import type { Schedule } from '@eavelight/api';
import { i18n } from '@eavelight/core/text';
import type { ReactElement } from 'react';

import { Dialog } from '../../components';
import { api, useNetworkMutation } from '../../data';

const t = i18n.getFixedT(null, 'schedules', 'remove');

export function DeleteScheduleDialog({
  schedule,
  onClose,
}: {
  schedule: Schedule;
  onClose: () => void;
}): ReactElement {
  const mutation = useNetworkMutation(
    (networkId) => api.deleteSchedule(networkId, schedule.id),
    onClose,
  );
  return (
    <Dialog
      size="small"
      title={t('title', { name: schedule.name })}
      mutation={mutation}
      submitLabel={t('confirm')}
      submitVariant="danger"
      onSubmit={() => mutation.mutate()}
      onClose={onClose}
    >
      <p className="text-muted">{t('message')}</p>
    </Dialog>
  );
}
