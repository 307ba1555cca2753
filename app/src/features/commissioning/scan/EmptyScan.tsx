import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListRow } from '../../../components';
import { ScanIndicator } from './ScanIndicator';

const TIPS_DELAY_MS = 8_000;
const TIPS = [
  { key: 'power', icon: 'power' },
  { key: 'distance', icon: 'walk' },
  { key: 'reset', icon: 'refresh' },
] as const;

/** A scan with no result so far. After a while it lists the usual causes. */
export function EmptyScan({ message }: { message: string }): ReactElement {
  const { t } = useTranslation('commissioning', { keyPrefix: 'scan' });
  const [showsTips, setShowsTips] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setShowsTips(true), TIPS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!showsTips)
    return (
      <EmptyState
        illustration={<ScanIndicator size={200} />}
        title={t('title')}
        message={message}
      />
    );
  return (
    <EmptyState
      illustration={<ScanIndicator size={120} />}
      title={t('nothingFound')}
      message={t('stillLooking')}
    >
      <Card>
        {TIPS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`tips.${key}.title`)}
            subtitle={t(`tips.${key}.detail`)}
          />
        ))}
      </Card>
    </EmptyState>
  );
}
