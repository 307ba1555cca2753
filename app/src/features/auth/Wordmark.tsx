import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';

import { Text } from '../../components';

const LETTER_COLORS = [
  '#ef4444',
  '#f59e0b',
  '#10b981',
  '#3b82f6',
  '#8b5cf6',
  '#ec4899',
  '#06b6d4',
  '#84cc16',
  '#f59e0b',
];

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text role="heading" aria-label={t('appName')} variant="display" className="text-center">
      {[...t('appName')].map((letter, index) => (
        <NativeText key={index} style={{ color: LETTER_COLORS[index] }}>
          {letter}
        </NativeText>
      ))}
    </Text>
  );
}
