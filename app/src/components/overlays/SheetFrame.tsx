import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef, ScrollView } from 'react-native-actions-sheet';

import { ThemeScope, useTheme } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { IsOnSurfaceContext } from '../layout/Card';
import { ScrollEventsContext } from '../layout/ObservedScrollView';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext, Text } from '../Text';
import { SheetPanBlocker } from './SheetPanBlocker';

const LIST_HEIGHT_RATIO = 0.6;
// ActionSheet repositions only when its content resizes, so the padding follows the window's height.
const BOTTOM_PADDING_RATIO = 0.02;

export interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  /** Called when the sheet has left the screen. iOS can present another sheet only after that. */
  onHidden?: () => void;
  footer?: ReactNode;
  /** False gives the content a fixed height, for a virtualized list. */
  isScrollable?: boolean;
  /** False when the content has drag gestures of its own. */
  isDraggable?: boolean;
  /** False keeps a stray tap on the backdrop from discarding typed text. */
  closesOnBackdropPress?: boolean;
  children: ReactNode;
}

export function SheetFrame({
  title,
  isOpen,
  onClose,
  onHidden,
  footer,
  isScrollable = true,
  isDraggable = isScrollable,
  closesOnBackdropPress = true,
  overlay,
  children,
}: SheetProps & { overlay?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [windowHeight, setWindowHeight] = useState(useWindowDimensions().height);
  const sheetRef = useRef<ActionSheetRef>(null);

  useEffect(() => {
    if (isOpen) {
      // ActionSheet avoids only a keyboard that appears after it has mounted.
      Keyboard.dismiss();
      sheetRef.current?.show();
    } else if (sheetRef.current?.isOpen()) {
      sheetRef.current.hide();
    }
  }, [isOpen]);

  // ActionSheet memoizes its first `onClose`, so the handler is read through a ref.
  const handleHiddenRef = useRef<() => void>(null);
  useEffect(() => {
    handleHiddenRef.current = () => {
      if (isOpen) onClose();
      onHidden?.();
    };
  });

  // The content is independent of the scroll view or the bar that renders the sheet.
  const content = (
    <ScrollEventsContext value={null}>
      <MaxFontScaleContext value={Infinity}>{children}</MaxFontScaleContext>
    </ScrollEventsContext>
  );
  const body = isScrollable ? (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-3 px-4 pt-1">{content}</View>
    </ScrollView>
  ) : (
    <View className="shrink gap-3 px-4" style={{ height: windowHeight * LIST_HEIGHT_RATIO }}>
      {content}
    </View>
  );

  return (
    <ActionSheet
      ref={sheetRef}
      onClose={() => handleHiddenRef.current?.()}
      gestureEnabled={isDraggable}
      closeOnTouchBackdrop={closesOnBackdropPress}
      headerAlwaysVisible
      disableElevation
      defaultOverlayOpacity={0.6}
      backdropProps={{ accessible: false }}
      ExtraOverlayComponent={
        <View
          pointerEvents="box-none"
          className="absolute inset-0"
          onLayout={({ nativeEvent }) => setWindowHeight(nativeEvent.layout.height)}
        >
          {overlay}
        </View>
      }
      indicatorStyle={{ width: 36, height: 4, marginTop: 8, backgroundColor: colors.muted }}
      containerStyle={{
        backgroundColor: colors.surface,
        borderColor: colors.outline,
        borderWidth: 2,
        borderBottomWidth: 0,
        borderTopLeftRadius: 20,
        borderTopRightRadius: 20,
      }}
    >
      <ThemeScope
        colorScheme={colorScheme}
        className="shrink"
        collapsable={false}
        onAccessibilityEscape={onClose}
      >
        <IsOnSurfaceContext value>
          <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
            <View className="flex-row items-center pb-1 pl-4 pr-1.5">
              <Text role="heading" variant="heading" numberOfLines={3} className="my-1.5 flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
            {isDraggable ? body : <SheetPanBlocker>{body}</SheetPanBlocker>}
            {footer ? <View className="gap-2.5 px-4 pt-4">{footer}</View> : null}
          </MaxFontScaleContext>
        </IsOnSurfaceContext>
        <View style={{ height: windowHeight * BOTTOM_PADDING_RATIO }} />
      </ThemeScope>
    </ActionSheet>
  );
}
