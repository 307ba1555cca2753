import { getLocales } from 'expo-localization';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as nativeModule,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type {
  SpeechErrorCode,
  SpeechListener,
  SpeechRecognition,
  SpeechRecognizer,
} from './platformServices';

// Below this API level the library treats `requiresOnDeviceRecognition` as a preference only.
const MIN_ANDROID_API_LEVEL = 33;
// The documented limit of SFSpeechRecognitionRequest.contextualStrings.
const MAX_CONTEXTUAL_PHRASE_COUNT = 100;

const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechErrorCode>> = {
  'language-not-supported': 'unavailable',
  'no-speech': 'noSpeech',
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'unavailable',
  'speech-timeout': 'noSpeech',
};

/**
 * iOS reports on-device support for the system locale only, and uploads the audio of a locale
 * without that support. Recognition therefore uses the system locale, which must be English.
 */
function isOnDeviceRecognitionEnforced(): boolean {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return false;
  return getLocales()[0].languageCode === 'en' && nativeModule.supportsOnDeviceRecognition();
}

function startRecognition(
  contextualPhrases: string[],
  listener: SpeechListener,
): SpeechRecognition {
  let phase: 'requestingPermission' | 'recording' | 'ended' = 'requestingPermission';
  let subscriptions: { remove(): void }[] = [];

  function removeListeners(): void {
    phase = 'ended';
    subscriptions.forEach((subscription) => subscription.remove());
  }

  function reportEnd(errorCode: SpeechErrorCode | null): void {
    if (phase === 'ended') return;
    removeListeners();
    listener.onEnd(errorCode);
  }

  async function startRecording(): Promise<void> {
    const { granted } = await nativeModule.requestMicrophonePermissionsAsync();
    if (!granted) reportEnd('permissionDenied');
    if (phase === 'ended') return;
    phase = 'recording';
    subscriptions = [
      nativeModule.addListener('result', ({ results, isFinal }) =>
        listener.onTranscript(results[0]?.transcript ?? '', isFinal),
      ),
      nativeModule.addListener('nomatch', () => reportEnd('noSpeech')),
      nativeModule.addListener('error', ({ error }) => reportEnd(ERROR_CODES[error] ?? 'failed')),
      nativeModule.addListener('end', () => reportEnd(null)),
    ];
    nativeModule.start({
      lang: getLocales()[0].languageTag,
      requiresOnDeviceRecognition: true,
      interimResults: true,
      contextualStrings: contextualPhrases.slice(0, MAX_CONTEXTUAL_PHRASE_COUNT),
    });
  }

  startRecording().catch(() => reportEnd('failed'));
  return {
    stop() {
      if (phase === 'recording') nativeModule.stop();
      else reportEnd(null);
    },
    cancel() {
      const wasRecording = phase === 'recording';
      removeListeners();
      if (wasRecording) nativeModule.abort();
    },
  };
}

export const speechRecognizer: SpeechRecognizer = {
  isAvailable: () => Promise.resolve(isOnDeviceRecognitionEnforced()),
  startRecognition,
};
