import type { Effect } from '@eavelight/api';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { runWithErrorToast, showOptionsMenu } from '../../components';
import { useSyncEngine } from '../../sync';
import { useEffectEdits } from './useEffectEdits';
import { useFavoriteEffectIds } from './useEffectSections';

/** Returns the function that shows an effect's menu. The editor previews on `groupId`. */
export function useEffectOptions(groupId: string | null): (effect: Effect) => void {
  const { t } = useTranslation(['effects', 'common']);
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const favoriteIds = useFavoriteEffectIds();
  const { deleteEffect } = useEffectEdits();

  return function showEffectOptions(effect) {
    const isCustom = effect.networkId !== null;
    const isFavorite = favoriteIds.includes(effect.id);
    const favoriteEffectIds = isFavorite
      ? favoriteIds.filter((id) => id !== effect.id)
      : [...favoriteIds, effect.id];
    showOptionsMenu(effect.name, [
      {
        label: t(isFavorite ? 'options.removeFavorite' : 'options.addFavorite'),
        icon: isFavorite ? 'heart-dislike' : 'heart',
        onSelect: () => runWithErrorToast(() => engine.updateUser({ favoriteEffectIds })),
      },
      isCustom && {
        label: t('common:edit'),
        icon: 'pencil',
        onSelect: () => navigation.navigate('EffectEditor', { groupId, effectId: effect.id }),
      },
      {
        label: t('options.duplicate'),
        icon: 'copy',
        onSelect: () => navigation.navigate('EffectEditor', { groupId, sourceEffectId: effect.id }),
      },
      isCustom && {
        label: t('common:delete'),
        icon: 'trash',
        isDestructive: true,
        onSelect: () => runWithErrorToast(() => deleteEffect(effect)),
      },
    ]);
  };
}
