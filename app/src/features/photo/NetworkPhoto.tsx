import type { Network } from '@eavelight/api';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services';
import { useSyncEngine } from '../../sync';

/** Covers its parent, whose own content shows until the photo has loaded. */
export function NetworkPhoto({ network }: { network: Network }): ReactElement | null {
  const { t } = useTranslation('photo');
  const { apiUrl } = useServices();
  const token = useSyncEngine().getToken();
  const { id, name, photoVersion } = network;
  if (!photoVersion || !token) return null;

  // The version makes the URL, which is the cache key, unique to each photo.
  const uri = `${apiUrl}/networks/${id}/photo?version=${encodeURIComponent(photoVersion)}`;
  return (
    <Image
      accessibilityLabel={t('label', { name })}
      source={{ uri, headers: { Authorization: `Bearer ${token}` } }}
      cachePolicy="memory-disk"
      recyclingKey={id}
      transition={150}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function NetworkThumbnail({ network }: { network: Network }): ReactElement | null {
  if (!network.photoVersion) return null;
  return (
    <View className="h-11 w-14 overflow-hidden rounded-tile bg-inset">
      <NetworkPhoto network={network} />
    </View>
  );
}
