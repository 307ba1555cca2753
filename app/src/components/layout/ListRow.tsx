import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Switch } from '../controls/Switch';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { useIsLargeText } from './useIsLargeText';

const ROW_CLASS = 'min-h-11 flex-row items-center gap-3';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Muted text at the trailing edge. Large text moves it below the title. */
  value?: string;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

function RowContent({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  isDestructive,
}: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  const detail = isLargeText ? [value, subtitle].filter(Boolean).join('\n') : subtitle;

  return (
    <>
      {leading}
      {icon && !isLargeText && (
        <View
          className={`h-9 w-9 items-center justify-center rounded-tile ${isDestructive ? 'bg-danger-fill' : 'bg-inset'}`}
        >
          <Icon name={icon} size={19} color={isDestructive ? 'danger' : 'link'} />
        </View>
      )}
      <View className={`flex-1 ${isLargeText ? 'py-1' : 'py-0'}`}>
        <Text
          weight="semibold"
          color={isDestructive ? 'danger' : 'foreground'}
          numberOfLines={isLargeText ? 4 : 2}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {value && !isLargeText ? (
        <Text
          variant="secondary"
          color="muted"
          numberOfLines={2}
          className="max-w-[45%] text-right"
        >
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  hasChevron?: boolean;
}

export function ListRow({ onPress, hasChevron = true, ...content }: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View className={ROW_CLASS}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASS} active:opacity-60`}>
      <RowContent {...content} />
      {hasChevron && !content.isDestructive && (
        <Icon name="chevron-forward" size={18} color="muted" />
      )}
    </Pressable>
  );
}

interface CheckableRowProps extends RowContentProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...content }: CheckableRowProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className={`${ROW_CLASS} py-1.5 active:opacity-60`}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={26}
        color={isChecked ? 'accent' : 'muted'}
      />
      <RowContent {...content} />
    </Pressable>
  );
}

interface RadioRowProps extends RowContentProps {
  isChecked: boolean;
  onPress: () => void;
}

export function RadioRow({ isChecked, onPress, ...content }: RadioRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isChecked}
      onPress={onPress}
      className={`${ROW_CLASS} py-1.5 active:opacity-60`}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isChecked ? 'accent' : 'muted'}
      />
      <RowContent {...content} />
    </Pressable>
  );
}

export function SwitchRow({
  isChecked,
  onChange,
  isDisabled,
  ...content
}: CheckableRowProps & { isDisabled?: boolean }): ReactElement {
  return (
    <ListRow
      {...content}
      trailing={
        <Switch
          label={content.title}
          isChecked={isChecked}
          isDisabled={isDisabled}
          onChange={onChange}
        />
      }
    />
  );
}
