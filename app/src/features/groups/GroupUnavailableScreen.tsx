import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarHeader, Button, EmptyState, Screen } from '../../components';

const REASON_ICONS = { deleted: 'trash-outline', notAllowed: 'lock-closed-outline' } as const;

/** Replaces an open screen when another phone deletes its group or changes the user's role. */
export function GroupUnavailableScreen({
  reason,
}: {
  reason: keyof typeof REASON_ICONS;
}): ReactElement {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  return (
    <Screen header={<BarHeader title="" />}>
      <EmptyState
        icon={REASON_ICONS[reason]}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
      >
        <Button
          label={t('backToHome')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}
