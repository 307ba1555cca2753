import {
  convertHexToRgb,
  convertKelvinToRgb,
  formatHexColor,
  KELVIN_STEP,
  MAX_KELVIN,
  MIN_KELVIN,
  parseHexColor,
  type Rgb,
  WHITE_KELVINS,
  type WhiteName,
} from '@eavelight/core';
import { i18n } from '@eavelight/core/text';
import { type ReactElement, useState } from 'react';

import { formatGradient, SliderField, TextField } from '../../components';

const PRESET_COLORS = {
  Red: '#ff0000',
  Orange: '#ff8c00',
  Gold: '#ffc800',
  Green: '#00ff00',
  Teal: '#00ffaa',
  Cyan: '#00e5ff',
  Blue: '#0033ff',
  Purple: '#8000ff',
  Magenta: '#ff00ff',
  Pink: '#ff4fa3',
};

function formatWhite(kelvin: number): string {
  return formatHexColor(convertKelvinToRgb(kelvin));
}

interface PresetButtonProps {
  label: string;
  color: string;
  isSelected: boolean;
  onClick: () => void;
}

function PresetButton({ label, color, isSelected, onClick }: PresetButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-pressed={isSelected}
      onClick={onClick}
      className="group flex flex-col gap-1.5 rounded-tile text-caption font-semibold"
    >
      <span
        className="h-9 w-full rounded-tile border border-black/15 ring-accent ring-offset-2 ring-offset-surface group-hover:brightness-95 group-aria-pressed:ring-[3px]"
        style={{ background: color }}
      />
      {label}
    </button>
  );
}

export function ColorField({
  color,
  onChange,
}: {
  color: Rgb;
  onChange: (color: Rgb) => void;
}): ReactElement {
  const hexColor = formatHexColor(color);
  const [inputText, setInputText] = useState<string | null>(null);

  function changeText(text: string): void {
    setInputText(text);
    const parsedColor = parseHexColor(text);
    if (parsedColor) onChange(parsedColor);
  }

  function selectColor(selectedColor: string): void {
    setInputText(null);
    onChange(convertHexToRgb(selectedColor));
  }

  return (
    <>
      <div className="grid grid-cols-5 gap-3 pt-1">
        {Object.entries(PRESET_COLORS).map(([label, preset]) => (
          <PresetButton
            key={label}
            label={label}
            color={preset}
            isSelected={preset === hexColor}
            onClick={() => selectColor(preset)}
          />
        ))}
      </div>
      <div className="grid grid-cols-2 gap-3">
        <TextField
          label="Any color"
          type="color"
          value={hexColor}
          onChange={(event) => selectColor(event.target.value)}
        />
        <TextField
          label={i18n.t('color.hex')}
          value={inputText ?? hexColor.toUpperCase()}
          error={
            inputText !== null && !parseHexColor(inputText) ? i18n.t('color.invalidHex') : undefined
          }
          onChange={(event) => changeText(event.target.value)}
        />
      </div>
    </>
  );
}

export function WhiteField({
  kelvin,
  onChange,
}: {
  kelvin: number;
  onChange: (kelvin: number) => void;
}): ReactElement {
  return (
    <>
      <div className="grid grid-cols-3 gap-3 pt-1">
        {Object.entries(WHITE_KELVINS).map(([name, preset]) => (
          <PresetButton
            key={name}
            label={i18n.t(`white.names.${name as WhiteName}`)}
            color={formatWhite(preset)}
            isSelected={preset === kelvin}
            onClick={() => onChange(preset)}
          />
        ))}
      </div>
      <SliderField
        label={i18n.t('white.label')}
        minimum={MIN_KELVIN}
        maximum={MAX_KELVIN}
        step={KELVIN_STEP}
        value={kelvin}
        valueText={i18n.t('white.kelvin', { kelvin })}
        trackBackground={formatGradient(Object.values(WHITE_KELVINS).map(formatWhite), 90)}
        onChange={onChange}
      />
    </>
  );
}
