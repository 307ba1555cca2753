import { createContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** True inside a card or a sheet, where fields are filled instead of outlined. */
export const IsOnSurfaceContext = createContext(false);

interface CardProps extends ViewProps {
  isPadded?: boolean;
  hasError?: boolean;
}

export function Card({
  isPadded = true,
  hasError = false,
  className = '',
  ...viewProps
}: CardProps): ReactElement {
  const borderClass = hasError ? 'border-danger-solid' : 'border-outline';
  const spacingClass = isPadded ? 'gap-3 p-3' : 'overflow-hidden';
  return (
    <IsOnSurfaceContext value>
      <View
        className={`rounded-card border-2 bg-surface ${borderClass} ${spacingClass} ${className}`}
        {...viewProps}
      />
    </IsOnSurfaceContext>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-divider" />;
}
