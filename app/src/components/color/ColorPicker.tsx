import { convertHexToRgb, formatHexColor, type Rgb } from '@eavelight/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../controls/Chip';
import { Sheet } from '../overlays/Sheet';
import { ColorEntry } from './ColorEntry';
import { ColorSwatch } from './ColorSwatch';
import { type ColorInputProps, ColorWheel } from './ColorWheel';
import { addRecentColor, useRecentColors } from './recentColors';

export function ColorPicker({ color, onChange }: ColorInputProps): ReactElement {
  const { t } = useTranslation();
  const recentColors = useRecentColors();
  const [draggedColor, setDraggedColor] = useState<Rgb | null>(null);
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const displayedColor = draggedColor ?? color;
  const displayedHex = formatHexColor(displayedColor);

  function changeColor(nextColor: Rgb, isFinal: boolean): void {
    setDraggedColor(isFinal ? null : nextColor);
    if (isFinal) addRecentColor(formatHexColor(nextColor));
    onChange(nextColor, isFinal);
  }

  return (
    <View className="gap-3">
      <ColorWheel color={displayedColor} onChange={changeColor} />
      <View className="flex-row items-center gap-1">
        {/* Swatches that do not fit wrap onto a second line, which is clipped. */}
        <View className="h-11 flex-1 flex-row flex-wrap overflow-hidden">
          {recentColors.map((hex) => (
            <ColorSwatch
              key={hex}
              hexColor={hex}
              label={t('color.swatch', { hex: hex.toUpperCase() })}
              isSelected={hex === displayedHex}
              onPress={() => onChange(convertHexToRgb(hex), true)}
            />
          ))}
        </View>
        <Chip
          label={displayedHex.toUpperCase()}
          accessibilityLabel={t('color.enter')}
          trailingIcon="pencil"
          onPress={() => setIsEntryOpen(true)}
        />
      </View>
      <Sheet
        title={t('color.entryTitle')}
        isOpen={isEntryOpen}
        isDraggable={false}
        onClose={() => setIsEntryOpen(false)}
      >
        <ColorEntry
          initialColor={color}
          onSubmit={(enteredColor) => {
            setIsEntryOpen(false);
            changeColor(enteredColor, true);
          }}
        />
      </Sheet>
    </View>
  );
}
