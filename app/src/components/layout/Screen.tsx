import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from '../Text';
import { ObservedScrollView } from './ObservedScrollView';

/** The `contentContainerStyle` of a list that fills a screen. It clears the floating controls. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 92 };

/** An element that every screen shows under its header. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Overlays the bottom of the content. */
  floating?: ReactNode;
  /** False when the child is a virtualized list, which then supplies its own padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  floating,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const notice = useContext(ScreenNoticeContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          {header}
          {notice}
        </MaxFontScaleContext>
        <View className="flex-1">
          {isScrollable ? (
            <ObservedScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="grow"
            >
              <View className={`grow gap-3 px-4 ${floating ? 'pb-24' : 'pb-4'}`}>{children}</View>
            </ObservedScrollView>
          ) : (
            children
          )}
          {floating ? (
            <View
              pointerEvents="box-none"
              className="absolute inset-x-0 bottom-0 flex-row items-center justify-end gap-3 px-4 py-3"
            >
              <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{floating}</MaxFontScaleContext>
            </View>
          ) : null}
        </View>
        {footer ? (
          <View className="gap-2.5 px-4 py-3">
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardGap(): ReactElement {
  return <View className="h-3" />;
}
