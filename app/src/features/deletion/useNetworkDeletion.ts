import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { useNetwork, useSyncEngine } from '../../sync';
import { useShowNetworkList } from '../networks/useShowNetworkList';

/** Deletes the open network and returns to the network list. */
export function useNetworkDeletion(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('deletion');
  const engine = useSyncEngine();
  const { id, name } = useNetwork();
  const showNetworkList = useShowNetworkList();
  return useMutation({
    mutationFn: () => engine.deleteNetwork(id),
    onSuccess: () => {
      showNetworkList();
      showToast({ message: t('network.deleted', { name }) });
    },
  });
}
