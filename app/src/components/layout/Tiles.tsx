import { LinearGradient } from 'expo-linear-gradient';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { playSelectionHaptic } from '../haptics';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { useIsLargeText } from './useIsLargeText';

const MAX_LABEL_WORD_LENGTH = 11;
const LARGE_TEXT_COLUMN_COUNT = 3;

interface GradientSwatchProps {
  colors: readonly string[];
  /** The side length. Without it the swatch fills its parent's width. */
  size?: number;
}

export function GradientSwatch({ colors, size }: GradientSwatchProps): ReactElement {
  const [firstColor = 'black', secondColor = firstColor, ...otherColors] = colors;
  return (
    <LinearGradient
      colors={[firstColor, secondColor, ...otherColors]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size ?? '100%', aspectRatio: 1, borderRadius: 8 }}
    >
      <View className="flex-1 rounded-tile border border-black/10" />
    </LinearGradient>
  );
}

/** A first word that is wider than the tile is truncated instead of broken across two lines. */
function TileLabel({ label }: { label: string }): ReactElement {
  const breakIndex = label.search(/[\s-]/);
  const canWrap = breakIndex >= 0 && breakIndex <= MAX_LABEL_WORD_LENGTH;
  const paddingClass = useIsLargeText() && canWrap ? 'px-1' : 'px-0';
  return (
    <Text
      variant="caption"
      numberOfLines={canWrap ? 2 : 1}
      className={`text-center ${paddingClass}`}
    >
      {label}
    </Text>
  );
}

interface GradientTileProps {
  label: string;
  colors: readonly string[];
  isActive?: boolean;
  /** A marker in the upper corner, such as a heart. */
  icon?: IconName;
  /** Drawn above the gradient. */
  overlay?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

export function GradientTile({
  label,
  colors,
  isActive = false,
  icon,
  overlay,
  onPress,
  onLongPress,
}: GradientTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isActive}
      accessibilityActions={onLongPress && [{ name: 'longpress', label: t('moreOptions') }]}
      onAccessibilityAction={onLongPress}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      onLongPress={onLongPress}
      className="gap-0.5 active:opacity-70"
    >
      <View
        className={`rounded-card border-2 p-0.5 ${isActive ? 'border-accent' : 'border-transparent'}`}
      >
        <GradientSwatch colors={colors} />
        {overlay}
        {isActive && (
          <Animated.View
            entering={ZoomIn.springify()}
            style={{ position: 'absolute', top: 6, right: 6 }}
          >
            <View className="h-5 w-5 items-center justify-center rounded-full bg-primary">
              <Icon name="checkmark" size={14} color="on-solid" />
            </View>
          </Animated.View>
        )}
        {icon && (
          <View className="absolute left-1.5 top-1.5 h-5 w-5 items-center justify-center rounded-full bg-black/50">
            <Icon name={icon} size={12} color="on-solid" />
          </View>
        )}
      </View>
      <TileLabel label={label} />
    </Pressable>
  );
}

export function AddTile({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="gap-0.5 active:opacity-60"
    >
      <View className="p-1">
        <View className="aspect-square w-full items-center justify-center rounded-tile border-2 border-dashed border-muted">
          <Icon name="add" size={22} color="muted" />
        </View>
      </View>
      <TileLabel label={label} />
    </Pressable>
  );
}

interface TileGridProps {
  columnCount?: number;
  children: ReactNode;
}

/** Large labels need wider tiles. */
export function useTileColumnCount(maxColumnCount = 4): number {
  return useIsLargeText() ? LARGE_TEXT_COLUMN_COUNT : maxColumnCount;
}

export function TileGrid({ columnCount: maxColumnCount, children }: TileGridProps): ReactElement {
  const columnCount = useTileColumnCount(maxColumnCount);
  return (
    <View className="-mx-1 -mt-1 flex-row flex-wrap gap-y-2">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile) => (
          <View key={tile.key} style={{ width: `${100 / columnCount}%` }}>
            {tile}
          </View>
        ))}
    </View>
  );
}
