import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope, useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { FLOATING_SHADOW_STYLE } from '../controls/IconButton';
import { Icon } from '../Icon';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext, Text } from '../Text';
import { hideToast, type ToastOptions } from './overlayStore';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

const TONE_ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  info: { name: 'information-circle', color: 'link' },
  danger: { name: 'alert-circle', color: 'danger' },
} as const;

export function Toast({ toast }: { toast: ToastOptions }): ReactElement {
  const { message, tone = 'success', action } = toast;
  const { colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const durationMs = tone === 'success' && !action ? SHORT_DURATION_MS : LONG_DURATION_MS;

  useEffect(() => {
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs]);

  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      style={{
        position: 'absolute',
        top: insets.top + 8,
        left: 16,
        right: 16,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <ThemeScope colorScheme={colorScheme}>
        <View
          style={FLOATING_SHADOW_STYLE}
          className="min-h-[52px] flex-row items-center gap-2.5 rounded-card border-2 border-outline bg-surface pl-3"
        >
          <Icon size={22} {...TONE_ICONS[tone]} />
          <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
            <Text variant="secondary" weight="semibold" className="flex-1 py-2 pr-3">
              {message}
            </Text>
            {action && (
              <Button
                variant="link"
                label={action.label}
                onPress={() => {
                  hideToast();
                  action.onPress();
                }}
              />
            )}
          </MaxFontScaleContext>
        </View>
      </ThemeScope>
    </Animated.View>
  );
}
