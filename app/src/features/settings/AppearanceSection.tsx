import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionCard, SegmentedControl } from '../../components';
import { setThemePreference, THEME_PREFERENCES, useThemePreference } from '../../theme';

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'appearance' });
  const preference = useThemePreference();
  return (
    <SectionCard icon="contrast" title={t('title')}>
      <SegmentedControl
        label={t('theme')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(value) }))}
        value={preference}
        onChange={setThemePreference}
      />
    </SectionCard>
  );
}
