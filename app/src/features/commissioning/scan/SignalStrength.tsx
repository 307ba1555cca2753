import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components';

const BAR_HEIGHTS = [4, 7, 10, 13];
const SIGNAL_LEVELS = [
  { name: 'strong', minimumRssi: -60, barCount: 4, barClass: 'bg-success-solid' },
  { name: 'good', minimumRssi: -72, barCount: 3, barClass: 'bg-success-solid' },
  { name: 'fair', minimumRssi: -84, barCount: 2, barClass: 'bg-warning' },
  { name: 'weak', minimumRssi: -Infinity, barCount: 1, barClass: 'bg-danger-solid' },
] as const;
const NO_SIGNAL = { name: 'none', barCount: 0, barClass: 'bg-track' } as const;

/** `rssi` is in dBm. */
export function SignalStrength({ rssi }: { rssi: number | null }): ReactElement {
  const { t } = useTranslation('commissioning');
  const { name, barCount, barClass } =
    SIGNAL_LEVELS.find(({ minimumRssi }) => rssi !== null && rssi >= minimumRssi) ?? NO_SIGNAL;
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="flex-row items-end gap-0.5">
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={{ height }}
            className={`w-[3px] rounded-full ${index < barCount ? barClass : 'bg-track'}`}
          />
        ))}
      </View>
      <Text variant="secondary" color="muted" className="shrink">
        {t(`scan.signal.${name}`)}
      </Text>
    </View>
  );
}
