import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import {
  Button,
  FLOATING_SHADOW_STYLE,
  Icon,
  ListSheet,
  RadioRow,
  StatusDot,
  Text,
  useSheet,
} from '../../components';
import { useControlPath, useIsConnecting } from '../../control';
import { useNetwork, useSyncState } from '../../sync';
import { TargetPowerButton } from '../groups/TargetControls';
import { describeNetwork } from '../networks/describeNetwork';
import { PATH_APPEARANCE } from '../networks/pathAppearance';
import { useShowNetworkList } from '../networks/useShowNetworkList';

function useDisplayedPath(): keyof typeof PATH_APPEARANCE {
  const { deviceCount } = useNetwork();
  const controlPath = useControlPath();
  const isConnecting = useIsConnecting();
  if (deviceCount === 0) return 'empty';
  return controlPath === 'none' && isConnecting ? 'connecting' : controlPath;
}

/** Power for the whole network, its control path, and the network switcher. */
export function NetworkPill(): ReactElement {
  const { t } = useTranslation(['home', 'networks', 'common']);
  const navigation = useNavigation();
  const showNetworkList = useShowNetworkList();
  const network = useNetwork();
  const networks = useSyncState((state) => state.networks);
  const path = useDisplayedPath();
  const pathLabel = t(`networks:paths.${path}`);
  const { sheetProps, openSheet, closeSheet } = useSheet();

  return (
    <View
      style={FLOATING_SHADOW_STYLE}
      className="min-h-[58px] flex-1 flex-row items-center rounded-full border-2 border-outline bg-surface pl-[5px]"
    >
      <TargetPowerButton
        target={{ kind: 'network' }}
        name={t('common:allLights')}
        isDisabled={network.deviceCount === 0}
      />
      <Pressable
        role="button"
        aria-label={t('pillLabel', { name: network.name, path: pathLabel })}
        onPress={openSheet}
        className="flex-1 flex-row items-center gap-2 self-stretch pl-3 pr-4 active:opacity-60"
      >
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {network.name}
          </Text>
          <StatusDot
            label={pathLabel}
            tone={path === 'none' ? 'danger' : PATH_APPEARANCE[path].tone}
          />
        </View>
        <Icon name="chevron-up" size={18} color="muted" />
      </Pressable>
      <ListSheet
        {...sheetProps}
        title={t('switchNetwork')}
        searchLabel={t('networks:search')}
        items={networks}
        renderItem={(item) => (
          <RadioRow
            title={item.name}
            subtitle={describeNetwork(item)}
            isChecked={item.id === network.id}
            onPress={() => closeSheet(() => navigation.navigate('Network', { networkId: item.id }))}
          />
        )}
        footer={
          <Button
            variant="secondary"
            icon="albums-outline"
            label={t('allNetworks')}
            onPress={() => closeSheet(showNetworkList)}
          />
        }
      />
    </View>
  );
}
