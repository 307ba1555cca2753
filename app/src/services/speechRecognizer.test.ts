import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { speechRecognizer } from './speechRecognizer';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    abort: jest.fn(),
    addListener: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
    start: jest.fn(),
    supportsOnDeviceRecognition: () => true,
  },
}));

const handlers = new Map();
const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
const setApiLevel = (level) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);

beforeEach(() => {
  jest.clearAllMocks();
  handlers.clear();
  setApiLevel(33);
  getLocales.mockReturnValue([{ languageCode: 'en', languageTag: 'en-CA' }]);
  nativeModule.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: true });
  nativeModule.addListener.mockImplementation((name, handler) => {
    handlers.set(name, handler);
    return { remove: () => handlers.delete(name) };
  });
});

test('is available for an English system locale with on-device support', async () => {
  expect(await speechRecognizer.isAvailable()).toBe(true);
});

test('is unavailable when the system language is not English', async () => {
  getLocales.mockReturnValue([{ languageCode: 'de', languageTag: 'de-DE' }]);
  expect(await speechRecognizer.isAvailable()).toBe(false);
});

test('is unavailable on Android below API level 33', async () => {
  setApiLevel(32);
  expect(await speechRecognizer.isAvailable()).toBe(Platform.OS !== 'android');
});

test('requires on-device recognition in the system locale', async () => {
  speechRecognizer.startRecognition(['Roofline'], listener);
  await flushPromises();
  expect(nativeModule.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'en-CA', requiresOnDeviceRecognition: true }),
  );
});

test('delivers the first alternative of a result', async () => {
  speechRecognizer.startRecognition([], listener);
  await flushPromises();
  handlers.get('result')({
    isFinal: true,
    results: [{ transcript: 'lights on' }, { transcript: 'light son' }],
  });
  expect(listener.onTranscript.mock.calls).toEqual([['lights on', true]]);
});

test('reports a denied permission without recording', async () => {
  nativeModule.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
  speechRecognizer.startRecognition([], listener);
  await flushPromises();
  expect(listener.onEnd.mock.calls).toEqual([['permissionDenied']]);
  expect(nativeModule.start).not.toHaveBeenCalled();
});

test('does not record when cancelled during the permission prompt', async () => {
  speechRecognizer.startRecognition([], listener).cancel();
  await flushPromises();
  expect(nativeModule.start).not.toHaveBeenCalled();
});

test('reports an error followed by the end event once', async () => {
  speechRecognizer.startRecognition([], listener);
  await flushPromises();
  const handleEnd = handlers.get('end');
  handlers.get('error')({ error: 'no-speech' });
  handleEnd();
  expect(listener.onEnd.mock.calls).toEqual([['noSpeech']]);
});
