import type { ScreenMap } from '../../navigation/paramLists';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DeleteNetworkScreen } from './DeleteNetworkScreen';

type AccountDeletionParamList = { DeleteAccount: undefined };
type NetworkDeletionParamList = { DeleteNetwork: undefined };
export type DeletionParamList = AccountDeletionParamList & NetworkDeletionParamList;

export const accountDeletionScreens: ScreenMap<AccountDeletionParamList> = {
  DeleteAccount: DeleteAccountScreen,
};

export const networkDeletionScreens: ScreenMap<NetworkDeletionParamList> = {
  DeleteNetwork: DeleteNetworkScreen,
};
