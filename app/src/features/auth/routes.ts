import type { ScreenMap } from '../../navigation/paramLists';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

export type AuthParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
};

export const authScreens: ScreenMap<AuthParamList> = {
  SignIn: SignInScreen,
  SignInCode: SignInCodeScreen,
};
