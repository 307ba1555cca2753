import { i18n } from '@eavelight/core/text';
import type { ReactElement } from 'react';
import { IoLayersOutline } from 'react-icons/io5';

import { EmptyState } from '../../components';

export function NoGroupsState(): ReactElement {
  return (
    <EmptyState
      icon={IoLayersOutline}
      title={i18n.t('schedules:empty.noGroupsTitle')}
      message={i18n.t('schedules:empty.noGroupsMessage')}
    />
  );
}
