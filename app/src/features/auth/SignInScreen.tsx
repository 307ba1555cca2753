import { ApiError, type EffectDefinition, type LightState } from '@eavelight/api';
import { DEFAULT_LIGHT_STATE } from '@eavelight/core';
import { signInFormSchema } from '@eavelight/core/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Button, House, Text, TextField } from '../../components';
import { getErrorMessage } from '../../i18n';
import type { ScreenProps } from '../../navigation/paramLists';
import { useSyncEngine, useSyncState } from '../../sync';
import { ThemeScope } from '../../theme';
import { useScrollToEndOnKeyboard } from './useScrollToEndOnKeyboard';
import { Wordmark } from './Wordmark';

const HOUSE_STATE: LightState = { ...DEFAULT_LIGHT_STATE, on: true, mode: 'effect' };
const HOUSE_EFFECT: EffectDefinition = {
  pattern: 'wave',
  colors: ['#22e5a0', '#22c7ee', '#8b5cf6', '#ff4fa3', '#ffb02e'],
  speed: 4,
  direction: 'forward',
  onPixelCount: 1,
  offPixelCount: 0,
};

/** Dark in both themes: it continues the night sky of the splash screen. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const engine = useSyncEngine();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scrollViewRef = useScrollToEndOnKeyboard();
  const expiredEmail = useSyncState((state) => state.expiredEmail);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { email: expiredEmail ?? '' },
    resolver: zodResolver(signInFormSchema),
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  const requestCode = handleSubmit(async ({ email }) => {
    try {
      await engine.requestCode(email);
      navigation.navigate('SignInCode', { email });
    } catch (error) {
      const isInvalidEmail = error instanceof ApiError && error.code === 'invalid_request';
      setError('email', { message: isInvalidEmail ? t('invalidEmail') : getErrorMessage(error) });
    }
  });

  return (
    <ThemeScope colorScheme="dark" className="flex-1 bg-preview">
      {isFocused && <StatusBar style="light" />}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            flexGrow: 1,
            justifyContent: 'center',
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
          }}
        >
          <House state={HOUSE_STATE} effect={HOUSE_EFFECT} />
          <View className="gap-3 px-4 pb-8 pt-5">
            <View className="gap-1 pb-4">
              <Wordmark />
              <Text color="muted" className="text-center">
                {t('tagline')}
              </Text>
            </View>
            {expiredEmail ? (
              <Banner tone="info" icon="lock-closed" message={t('sessionExpired')} />
            ) : null}
            <TextField
              label={t('email')}
              placeholder={t('emailPlaceholder')}
              error={fieldState.error?.message}
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={() => void requestCode()}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
            />
            <Button
              icon="mail"
              label={t('sendCode')}
              isLoading={formState.isSubmitting}
              onPress={() => void requestCode()}
            />
            <Text variant="secondary" color="muted" className="text-center">
              {t('explanation')}
            </Text>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </ThemeScope>
  );
}
