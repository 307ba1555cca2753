import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../accessibility';
import { IsOnSurfaceContext } from '../layout/Card';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  className?: string;
}

interface FieldFrameProps extends Omit<FieldProps, 'label'> {
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldError({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  ) : null;
}

export function FieldFrame({
  error,
  hint,
  isFocused = false,
  className = '',
  children,
}: FieldFrameProps): ReactElement {
  const isOnSurface = useContext(IsOnSurfaceContext);

  function getBorderClass(): string {
    if (error) return 'border-danger-solid';
    if (isFocused) return 'border-accent';
    return isOnSurface ? 'border-inset' : 'border-outline';
  }

  return (
    <View className={`gap-1.5 ${className}`}>
      <View
        className={`rounded-tile border-2 ${getBorderClass()} ${isOnSurface ? 'bg-inset' : 'bg-surface'}`}
      >
        {children}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
