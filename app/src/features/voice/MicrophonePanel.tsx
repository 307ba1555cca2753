import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Banner, Icon, runWithErrorToast, Text } from '../../components';
import { useServices } from '../../services';
import type { SpeechInput } from './useSpeechInput';

export function MicrophonePanel({
  speech,
  onStart,
}: {
  speech: SpeechInput;
  onStart: () => void;
}): ReactElement {
  const { t } = useTranslation('voice');
  const { openSystemSettings } = useServices();
  const { isListening, partialTranscript, errorCode, stopListening } = speech;
  const settingsAction = {
    label: t('openSettings'),
    onPress: () => runWithErrorToast(() => openSystemSettings('app')),
  };
  return (
    <>
      <View className="items-center gap-2">
        <Pressable
          role="button"
          aria-label={t(isListening ? 'stopListening' : 'startListening')}
          onPress={isListening ? stopListening : onStart}
          className={`rounded-full p-2 active:opacity-70 ${isListening ? 'bg-danger-fill' : 'bg-link-fill'}`}
        >
          <View
            className={`h-16 w-16 items-center justify-center rounded-full ${isListening ? 'bg-danger-solid' : 'bg-primary'}`}
          >
            <Icon name={isListening ? 'stop' : 'mic'} size={30} color="on-solid" />
          </View>
        </Pressable>
        {isListening ? (
          <Text variant="subheading" className="text-center">
            {partialTranscript || t('listening')}
          </Text>
        ) : (
          <Text variant="secondary" color="muted" className="text-center">
            {t('tapToSpeak')}
          </Text>
        )}
      </View>
      {errorCode && (
        <Banner
          message={t(`speechErrors.${errorCode}`)}
          action={errorCode === 'permissionDenied' ? settingsAction : undefined}
        />
      )}
    </>
  );
}
