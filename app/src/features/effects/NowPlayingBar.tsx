import type { Effect, LightState } from '@eavelight/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FLOATING_SHADOW_STYLE, Icon, LedRow, Text } from '../../components';

interface NowPlayingBarProps {
  state: LightState;
  effect: Effect;
  onPress: () => void;
}

/** Shows the chosen tile in motion, and offers its options without a long press. */
export function NowPlayingBar({ state, effect, onPress }: NowPlayingBarProps): ReactElement {
  const { t } = useTranslation('effects');
  return (
    <Pressable
      role="button"
      aria-label={t('nowPlaying', { name: effect.name })}
      onPress={onPress}
      style={FLOATING_SHADOW_STYLE}
      className="min-h-[58px] flex-1 flex-row items-center gap-2.5 rounded-sheet border-2 border-outline bg-surface py-1 pl-3.5 pr-2.5 active:bg-inset"
    >
      <View className="flex-1 gap-0.5 pb-0.5">
        <Text variant="secondary" weight="semibold" numberOfLines={1}>
          {effect.name}
        </Text>
        <View className="max-w-60">
          <LedRow state={state} effect={effect} />
        </View>
      </View>
      <Icon name="ellipsis-vertical" color="muted" />
    </Pressable>
  );
}
