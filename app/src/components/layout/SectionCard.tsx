import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Card } from './Card';

interface SectionCardProps {
  icon: IconName;
  title: string;
  /** Muted text at the trailing edge, such as "4 of 5". */
  detail?: string;
  /** A control at the trailing edge of a card that is not collapsible. */
  trailing?: ReactNode;
  isCollapsible?: boolean;
  isInitiallyCollapsed?: boolean;
  children?: ReactNode;
}

export function SectionCard({
  icon,
  title,
  detail,
  trailing,
  isCollapsible = false,
  isInitiallyCollapsed = false,
  children,
}: SectionCardProps): ReactElement {
  const [isCollapsed, setIsCollapsed] = useState(isInitiallyCollapsed);
  const heading = (
    <>
      <Icon name={icon} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" variant="subheading" className="shrink">
          {title}
        </Text>
        {detail ? (
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        ) : null}
        {trailing}
      </View>
    </>
  );
  return (
    <Card>
      {isCollapsible ? (
        <Pressable
          role="button"
          aria-label={title}
          aria-expanded={!isCollapsed}
          onPress={() => setIsCollapsed(!isCollapsed)}
          className="-m-3 flex-row items-center gap-2 p-3 active:opacity-60"
        >
          {heading}
          <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} color="muted" />
        </Pressable>
      ) : (
        <View className="flex-row items-center gap-2">{heading}</View>
      )}
      {isCollapsible && isCollapsed ? null : children}
    </Card>
  );
}
