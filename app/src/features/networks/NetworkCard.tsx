import type { Network } from '@eavelight/api';
import { DEFAULT_LIGHT_STATE } from '@eavelight/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge, Card, House, Text } from '../../components';
import { useNetworkPath } from '../../control';
import { describeNetwork } from './describeNetwork';
import { PATH_APPEARANCE } from './pathAppearance';
import { NetworkPhoto, NetworkThumbnail } from '../photo/NetworkPhoto';

interface NetworkCardProps {
  network: Network;
  hasPicture: boolean;
}

export function NetworkCard({ network, hasPicture }: NetworkCardProps): ReactElement {
  const { t } = useTranslation('networks');
  const navigation = useNavigation();
  const controlPath = useNetworkPath(network);
  const hasDevices = network.deviceCount > 0;
  const path = hasDevices ? controlPath : 'empty';
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Network', { networkId: network.id })}
      className="active:opacity-80"
    >
      <Card isPadded={false}>
        {hasPicture && (
          <View>
            <House state={{ ...DEFAULT_LIGHT_STATE, on: hasDevices }} />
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
          </View>
          <Badge label={t(`paths.${path}`)} {...PATH_APPEARANCE[path]} />
        </View>
      </Card>
    </Pressable>
  );
}
