import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { Icon, type IconName } from '../Icon';
import { useIsLargeText } from '../layout/useIsLargeText';
import { Text } from '../Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  illustration?: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  // Above large text, a picture would move the buttons out of view.
  const hasPicture = !useIsLargeText() || !children;
  return (
    <View className="grow justify-center gap-5 py-4">
      {hasPicture && illustration}
      {hasPicture && icon && (
        <View className="h-[72px] w-[72px] items-center justify-center self-center rounded-full border-2 border-outline bg-surface">
          <Icon name={icon} size={32} color="link" />
        </View>
      )}
      <View className="gap-2 px-3">
        <Text role="heading" variant="heading" weight="bold" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View className="gap-2.5">{children}</View> : null}
    </View>
  );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center gap-3 py-8">
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text color="muted" className="text-center">
        {message ?? t('loading')}
      </Text>
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-circle-outline" title={title ?? t('crash.title')} message={message}>
      <Button variant="secondary" icon="refresh" label={t('tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
