import { getLightStatePalette, type ResolvedAction } from '@eavelight/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { GradientSwatch, Icon } from '../../components';

const OFF_COLOR = '#475569';

type Appearance = Pick<ResolvedAction, 'state' | 'effect'>;

export function ActionSwatch({ action, size }: { action: Appearance; size: number }): ReactElement {
  if (action.state.on) {
    return (
      <GradientSwatch colors={getLightStatePalette(action.state, action.effect)} size={size} />
    );
  }
  return (
    <View
      className="items-center justify-center rounded-tile bg-preview"
      style={{ width: size, height: size }}
    >
      <Icon name="power" size={size / 2} color="on-solid" />
    </View>
  );
}

interface ActionBarProps {
  action: Appearance;
  /** Sets the size and the position. */
  style: StyleProp<ViewStyle>;
}

/** A pill in the action's colors. */
export function ActionBar({ action: { state, effect }, style }: ActionBarProps): ReactElement {
  const [firstColor = OFF_COLOR, secondColor = firstColor, ...otherColors] = state.on
    ? getLightStatePalette(state, effect)
    : [];
  return (
    <LinearGradient
      colors={[firstColor, secondColor, ...otherColors]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[{ borderRadius: 8 }, style]}
    />
  );
}
