import {
  convertHexToRgb,
  convertHsvToRgb,
  convertRgbToHsv,
  EFFECT_LIMITS,
  formatHexColor,
} from '@eavelight/core';
import { clamp } from 'es-toolkit';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import {
  Button,
  ColorPicker,
  ColorSwatch,
  FieldError,
  Icon,
  IconButton,
  SectionCard,
  Sheet,
  Text,
  useSheet,
} from '../../../components';
import { moveItem } from '../moveItem';
import { DraggableSwatch } from './DraggableSwatch';

const { min: MIN_COLOR_COUNT, max: MAX_COLOR_COUNT } = EFFECT_LIMITS.colorCount;
const SWATCH_GAP = 6;
const SWATCH_PITCH = 44 + SWATCH_GAP;
const NEW_COLOR_HUE_STEP = 50;

interface ColorsCardProps {
  colors: readonly string[];
  error?: string;
  /** Shown in the color sheet, which covers the house. */
  preview: ReactNode;
  onChange: (colors: string[]) => void;
}

function suggestNextColor(colors: readonly string[]): string {
  const { hue } = convertRgbToHsv(convertHexToRgb(colors[colors.length - 1] ?? '#ff0000'));
  return formatHexColor(
    convertHsvToRgb({ hue: hue + NEW_COLOR_HUE_STEP, saturation: 0.9, value: 1 }),
  );
}

export function ColorsCard({ colors, error, preview, onChange }: ColorsCardProps): ReactElement {
  const { t } = useTranslation(['effects', 'common']);
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [columnCount, setColumnCount] = useState(1);
  // Part of each swatch's key: remounting after a drop cancels the press that began the drag.
  const [dropCount, setDropCount] = useState(0);
  const lastIndex = colors.length - 1;

  function editColor(index: number): void {
    setSelectedIndex(index);
    openSheet();
  }

  function addColor(): void {
    onChange([...colors, suggestNextColor(colors)]);
    editColor(colors.length);
  }

  function dropColor(index: number, offsetX: number, offsetY: number): void {
    const indexOffset =
      Math.round(offsetX / SWATCH_PITCH) + columnCount * Math.round(offsetY / SWATCH_PITCH);
    onChange(moveItem(colors, index, clamp(index + indexOffset, 0, lastIndex)));
    setDropCount(dropCount + 1);
  }

  function moveSelectedColor(targetIndex: number): void {
    onChange(moveItem(colors, selectedIndex, targetIndex));
    setSelectedIndex(targetIndex);
  }

  function removeSelectedColor(): void {
    closeSheet();
    onChange(colors.filter((_, index) => index !== selectedIndex));
  }

  return (
    <SectionCard
      icon="color-palette"
      title={t('editor.colors')}
      detail={t('editor.colorCount', { count: colors.length, maxCount: MAX_COLOR_COUNT })}
    >
      <View
        className="flex-row flex-wrap"
        style={{ gap: SWATCH_GAP }}
        onLayout={({ nativeEvent }) =>
          setColumnCount(Math.floor((nativeEvent.layout.width + SWATCH_GAP) / SWATCH_PITCH))
        }
      >
        {colors.map((hexColor, index) => (
          <DraggableSwatch
            key={`${dropCount}-${index}`}
            onDrop={(offsetX, offsetY) => dropColor(index, offsetX, offsetY)}
          >
            <ColorSwatch
              hexColor={hexColor}
              label={t('editor.colorSwatch', { number: index + 1, hex: hexColor.toUpperCase() })}
              isSelected={sheetProps.isOpen && index === selectedIndex}
              onPress={() => editColor(index)}
            />
          </DraggableSwatch>
        ))}
        {colors.length < MAX_COLOR_COUNT && (
          <Pressable
            role="button"
            aria-label={t('editor.addColor')}
            onPress={addColor}
            className="h-11 w-11 p-1 active:opacity-60"
          >
            <View className="flex-1 items-center justify-center rounded-full border-2 border-dashed border-muted">
              <Icon name="add" color="muted" />
            </View>
          </Pressable>
        )}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="secondary" color="muted">
          {t('editor.colorsHint')}
        </Text>
      )}
      <Sheet
        {...sheetProps}
        title={t('editor.color', { number: selectedIndex + 1 })}
        isDraggable={false}
        footer={
          <View className="flex-row items-center gap-2">
            <IconButton
              isOutlined
              icon="arrow-back"
              label={t('editor.moveEarlier')}
              isDisabled={selectedIndex === 0}
              onPress={() => moveSelectedColor(selectedIndex - 1)}
            />
            <IconButton
              isOutlined
              icon="arrow-forward"
              label={t('editor.moveLater')}
              isDisabled={selectedIndex >= lastIndex}
              onPress={() => moveSelectedColor(selectedIndex + 1)}
            />
            <IconButton
              isOutlined
              icon="trash-outline"
              color="danger"
              label={t('editor.removeColor')}
              isDisabled={colors.length <= MIN_COLOR_COUNT}
              onPress={removeSelectedColor}
            />
            <Button isCompact label={t('common:done')} className="flex-1" onPress={closeSheet} />
          </View>
        }
      >
        {preview}
        <ColorPicker
          color={convertHexToRgb(colors[Math.min(selectedIndex, lastIndex)] ?? '#ffffff')}
          onChange={(color) =>
            onChange(
              colors.map((hexColor, index) =>
                index === selectedIndex ? formatHexColor(color) : hexColor,
              ),
            )
          }
        />
      </Sheet>
    </SectionCard>
  );
}
