import { WORDMARK_COLORS } from '@eavelight/core/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';

import { Text } from '../../components';

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text role="heading" aria-label={t('appName')} variant="display" className="text-center">
      {[...t('appName')].map((letter, index) => (
        <NativeText key={index} style={{ color: WORDMARK_COLORS[index] }}>
          {letter}
        </NativeText>
      ))}
    </Text>
  );
}
