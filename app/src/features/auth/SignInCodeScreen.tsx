import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@eavelight/core/text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarHeader, Button, Screen, Text, TextField } from '../../components';
import { getErrorMessage } from '../../i18n';
import type { ScreenProps } from '../../navigation/paramLists';
import { useSyncEngine } from '../../sync';
import { ResendCodeButton } from './ResendCodeButton';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const engine = useSyncEngine();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitCode(digits: string): Promise<void> {
    if (isSubmitting) return;
    if (digits.length !== SIGN_IN_CODE_LENGTH) {
      setErrorMessage(t('incompleteCode'));
      return;
    }
    setIsSubmitting(true);
    try {
      await engine.signIn(email, digits);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsSubmitting(false);
    }
  }

  function changeCode(text: string): void {
    const digits = normalizeSignInCode(text);
    if (digits === code) return;
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === SIGN_IN_CODE_LENGTH) void submitCode(digits);
  }

  return (
    <Screen header={<BarHeader title={t('codeTitle')} />}>
      <View className="gap-0.5 pb-2">
        <Text color="muted">{t('codeSentTo')}</Text>
        <Text variant="subheading">{email}</Text>
      </View>
      <TextField
        label={t('code')}
        hint={t('codeHint')}
        error={errorMessage}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => void submitCode(code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={1.5}
        style={{ fontSize: 26, letterSpacing: 8 }}
      />
      <Button label={t('signIn')} isLoading={isSubmitting} onPress={() => void submitCode(code)} />
      <ResendCodeButton email={email} />
    </Screen>
  );
}
