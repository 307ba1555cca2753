import type { ScreenMap } from '../../navigation/paramLists';
import { PairGatewayScreen } from './PairGatewayScreen';

export type GatewayParamList = { PairGateway: undefined };

export const gatewayScreens: ScreenMap<GatewayParamList> = { PairGateway: PairGatewayScreen };
