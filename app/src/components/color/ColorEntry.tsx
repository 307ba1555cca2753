import { formatHexColor, parseHexColor, type Rgb } from '@eavelight/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../controls/Button';
import { FieldError } from '../fields/FieldFrame';
import { TextField } from '../fields/TextField';
import { GradientSwatch } from '../layout/Tiles';

const CHANNELS = ['r', 'g', 'b'] as const;

type ChannelTexts = Record<keyof Rgb, string>;

function formatChannels({ r, g, b }: Rgb): ChannelTexts {
  return { r: String(r), g: String(g), b: String(b) };
}

function parseChannels(texts: ChannelTexts): Rgb | null {
  const isValid = CHANNELS.every(
    (channel) => /^\d+$/.test(texts[channel].trim()) && Number(texts[channel]) <= 255,
  );
  return isValid ? { r: Number(texts.r), g: Number(texts.g), b: Number(texts.b) } : null;
}

interface ColorEntryProps {
  initialColor: Rgb;
  onSubmit: (color: Rgb) => void;
}

/** Hex and RGB fields. A valid value in either notation updates the other. */
export function ColorEntry({ initialColor, onSubmit }: ColorEntryProps): ReactElement {
  const { t } = useTranslation();
  const [hexText, setHexText] = useState(formatHexColor(initialColor).toUpperCase());
  const [channelTexts, setChannelTexts] = useState(formatChannels(initialColor));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hexColor = parseHexColor(hexText);
  const channelColor = parseChannels(channelTexts);

  function changeHex(text: string): void {
    setHexText(text);
    const color = parseHexColor(text);
    if (color) setChannelTexts(formatChannels(color));
  }

  function changeChannels(texts: ChannelTexts): void {
    setChannelTexts(texts);
    const color = parseChannels(texts);
    if (color) setHexText(formatHexColor(color).toUpperCase());
  }

  function submitColor(): void {
    setIsSubmitted(true);
    if (hexColor && channelColor) onSubmit(hexColor);
  }

  return (
    <>
      <View className="flex-row items-start gap-2">
        <GradientSwatch
          size={54}
          colors={[formatHexColor(hexColor ?? channelColor ?? initialColor)]}
        />
        <TextField
          className="flex-1"
          label={t('color.hex')}
          error={isSubmitted && !hexColor ? t('color.invalidHex') : undefined}
          value={hexText}
          onChangeText={changeHex}
          onSubmitEditing={submitColor}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
        />
      </View>
      <View className="flex-row gap-2">
        {CHANNELS.map((channel) => (
          <TextField
            key={channel}
            className="flex-1"
            label={t(`color.${channel}`)}
            value={channelTexts[channel]}
            onChangeText={(text) => changeChannels({ ...channelTexts, [channel]: text })}
            onSubmitEditing={submitColor}
            inputMode="numeric"
            selectTextOnFocus
          />
        ))}
      </View>
      {isSubmitted && !channelColor && <FieldError message={t('color.invalidChannel')} />}
      <Button label={t('color.submit')} onPress={submitColor} />
    </>
  );
}
