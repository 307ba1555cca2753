import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';
import { useIsLargeText } from './useIsLargeText';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

function HeaderContent({
  title,
  subtitle,
  variant,
  children,
}: HeaderProps & { variant: 'title' | 'heading' }): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <>
      <View className="flex-1">
        <Text role="heading" variant={variant} numberOfLines={isLargeText ? 2 : 1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </>
  );
}

/** The large title of a top-level screen. */
export function TitleHeader(props: HeaderProps): ReactElement {
  return (
    <View className="min-h-[68px] flex-row items-center gap-2 px-4 py-2">
      <HeaderContent variant="title" {...props} />
    </View>
  );
}

/** The bar of a pushed screen, with its back button. */
export function BarHeader(props: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-[64px] flex-row items-center gap-1 px-1.5 py-2">
      <IconButton icon="chevron-back" label={t('back')} onPress={() => navigation.goBack()} />
      <HeaderContent variant="heading" {...props} />
    </View>
  );
}
