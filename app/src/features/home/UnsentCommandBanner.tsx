import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, useAnnouncement } from '../../components';
import { useUnsentCommand } from '../../control';

/** Says why the last command was not sent. Only "Try again" sends it. */
export function UnsentCommandBanner(): ReactElement | null {
  const { t } = useTranslation(['home', 'common']);
  const unsentCommand = useUnsentCommand();
  const isFocused = useIsFocused();
  const message = unsentCommand && isFocused ? t(`unsent.${unsentCommand.reason}`) : null;
  useAnnouncement(message);
  if (!unsentCommand || !message) return null;
  return (
    <View className="px-4 pb-3">
      <Banner
        icon="cloud-offline"
        message={message}
        action={{ label: t('common:tryAgain'), onPress: () => void unsentCommand.retry() }}
        onDismiss={() => unsentCommand.dismiss()}
      />
    </View>
  );
}
