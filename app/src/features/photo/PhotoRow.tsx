import { useActionSheet } from '@expo/react-native-action-sheet';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  confirmAction,
  Icon,
  ListRow,
  runWithErrorToast,
  showToast,
  useAsyncAction,
} from '../../components';
import { useServices } from '../../services';
import { useApi, useNetwork, useNetworkSync } from '../../sync';
import { useTheme } from '../../theme';
import { NetworkThumbnail } from './NetworkPhoto';
import { type PhotoSource, pickPhoto } from './pickPhoto';

type PhotoAction = PhotoSource | 'remove';

const ACTION_ICONS = {
  camera: 'camera',
  library: 'images',
  remove: 'trash',
  cancel: 'close',
} as const;

function usePhotoMenu(hasPhoto: boolean, onSelect: (action: PhotoAction) => void): () => void {
  const { t } = useTranslation(['photo', 'common']);
  const { showActionSheetWithOptions } = useActionSheet();
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const actions: PhotoAction[] = hasPhoto ? ['camera', 'library', 'remove'] : ['camera', 'library'];

  return () =>
    showActionSheetWithOptions(
      {
        options: [...actions.map((action) => t(`actions.${action}`)), t('common:cancel')],
        icons: [...actions, 'cancel' as const].map((action) => (
          <Icon
            key={action}
            name={ACTION_ICONS[action]}
            size={22}
            color={action === 'remove' ? 'danger' : 'link'}
          />
        )),
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: hasPhoto ? actions.indexOf('remove') : undefined,
        destructiveColor: colors.danger,
        userInterfaceStyle: colorScheme,
        textStyle: { color: colors.foreground, fontFamily: 'Montserrat_600SemiBold' },
        containerStyle: {
          backgroundColor: colors.surface,
          borderTopLeftRadius: 20,
          borderTopRightRadius: 20,
          paddingTop: 8,
          paddingBottom: insets.bottom,
        },
      },
      (index) => {
        const action = index === undefined ? undefined : actions[index];
        if (action) onSelect(action);
      },
    );
}

/** The row in Settings that sets or removes the property photo. */
export function PhotoRow(): ReactElement {
  const { t } = useTranslation('photo');
  const { createFormFile, openSystemSettings } = useServices();
  const api = useApi();
  const network = useNetwork();
  const networkSync = useNetworkSync();
  const hasPhoto = network.photoVersion !== null;

  async function savePhoto(source: PhotoSource): Promise<void> {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      const onPress = (): void => runWithErrorToast(() => openSystemSettings('app'));
      return showToast({
        tone: 'info',
        message: t('cameraDenied'),
        action: { label: t('openSettings'), onPress },
      });
    }
    const uri = await pickPhoto(source);
    if (!uri) return;
    const form = new FormData();
    form.append('photo', await createFormFile({ uri, name: 'photo.jpg', type: 'image/jpeg' }));
    await api.savePhoto(network.id, form);
    await networkSync.pull();
    showToast({ message: t('saved') });
  }

  async function removePhoto(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('removeTitle'),
      message: t('removeMessage'),
      confirmLabel: t('actions.remove'),
    });
    if (!isConfirmed) return;
    await api.deletePhoto(network.id);
    await networkSync.pull();
    showToast({ message: t('removed') });
  }

  const update = useAsyncAction((action: PhotoAction) =>
    action === 'remove' ? removePhoto() : savePhoto(action),
  );
  const showMenu = usePhotoMenu(hasPhoto, update.run);
  return (
    <ListRow
      icon="image"
      title={t('title')}
      subtitle={update.isRunning ? t('saving') : t(hasPhoto ? 'present' : 'empty')}
      trailing={<NetworkThumbnail network={network} />}
      onPress={showMenu}
    />
  );
}
