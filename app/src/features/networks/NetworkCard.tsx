import type { Network } from '@eavelight/api';
import { LARGE_NETWORK_DEVICE_COUNT } from '@eavelight/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge, Card, Text, useIsLargeText } from '../../components';
import { useNetworkPath } from '../../control';
import { NetworkPhoto, NetworkThumbnail } from '../photo/NetworkPhoto';
import { describeNetwork } from './describeNetwork';
import { NetworkHouse } from './NetworkHouse';
import { PATH_APPEARANCE } from './pathAppearance';

interface NetworkCardProps {
  network: Network;
  isCompact: boolean;
}

export function NetworkCard({ network, isCompact }: NetworkCardProps): ReactElement {
  const { t } = useTranslation('networks');
  const navigation = useNavigation();
  const controlPath = useNetworkPath(network);
  const path = network.deviceCount > 0 ? controlPath : 'empty';
  // As on Home, a house does not represent a large site.
  const hasPicture = !isCompact && network.deviceCount <= LARGE_NETWORK_DEVICE_COUNT;
  const isLargeText = useIsLargeText();
  const badge = <Badge label={t(`paths.${path}`)} {...PATH_APPEARANCE[path]} />;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Network', { networkId: network.id })}
      className="active:opacity-80"
    >
      <Card isPadded={false}>
        {hasPicture && (
          <View>
            <NetworkHouse network={network} />
            <NetworkPhoto network={network} />
          </View>
        )}
        <View className="flex-row items-center gap-2 p-3">
          {!hasPicture && <NetworkThumbnail network={network} />}
          <View className="flex-1">
            <Text variant="subheading" numberOfLines={2}>
              {network.name}
            </Text>
            <Text variant="secondary" color="muted">
              {describeNetwork(network)}
            </Text>
            {isLargeText && <View className="items-start pt-1.5">{badge}</View>}
          </View>
          {!isLargeText && badge}
        </View>
      </Card>
    </Pressable>
  );
}
