import type { Notification } from '@eavelight/api';
import type { Clock } from '@eavelight/core';
import type { BleCentral } from '@eavelight/mesh';
import type { ComponentType } from 'react';

/** Keys may contain letters, digits, `.`, `-` and `_`. Values should stay under 2,048 bytes. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface PushGateway {
  /** Starts delivery for the session `token`, or stops it when `token` is null. */
  register(token: string | null): void;
  /** Returns the unsubscribe function. */
  onMessage(handler: (notification: Notification) => void): () => void;
}

export type SpeechErrorCode = 'permissionDenied' | 'noSpeech' | 'unavailable' | 'failed';

export interface SpeechListener {
  onTranscript(transcript: string, isFinal: boolean): void;
  /** Called once when recognition ends, with null after a normal end. */
  onEnd(errorCode: SpeechErrorCode | null): void;
}

export interface SpeechRecognition {
  /** Stops recording and delivers the final transcript. */
  stop(): void;
  /** Stops recording. The listener receives no further calls. */
  cancel(): void;
}

export interface SpeechRecognizer {
  /** Whether speech can be recognized without audio leaving the phone. */
  isAvailable(): Promise<boolean>;
  /** Requests the microphone permission if needed. `contextualPhrases` bias the recognizer. */
  startRecognition(contextualPhrases: string[], listener: SpeechListener): SpeechRecognition;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Only the fields for `mode` are meaningful, in the phone's time zone. */
  value: Date;
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: Date) => void;
  /** Called when a dialog closes, after `onChange` if the user confirmed a value. */
  onClose: () => void;
}

export interface DateTimePicker {
  /** A `dialog` opens its own window when mounted; an `inline` picker belongs in a sheet. */
  presentation: 'dialog' | 'inline';
  Component: ComponentType<DateTimePickerProps>;
}

/** The periodic task that retries schedule sync. The entry point defines what it runs. */
export interface BackgroundTask {
  register(): Promise<void>;
  unregister(): Promise<void>;
}

/** What the entry point provides, because it depends on the device or the deployment. */
export interface PlatformServices {
  apiUrl: string;
  consoleUrl: string;
  backgroundTask: BackgroundTask;
  bleCentral: BleCentral;
  clock: Clock;
  dateTimePicker: DateTimePicker;
  pushGateway: PushGateway;
  secureStorage: SecureStorage;
  speechRecognizer: SpeechRecognizer;
  /** Returns the value that makes `FormData` upload the local `file`. */
  createFormFile: (file: { uri: string; name: string; type: string }) => Promise<Blob>;
  /** iOS exposes only the app's own page, which it opens for every `page`. */
  openSystemSettings: (page: SystemSettingsPage) => Promise<void>;
}

export type SystemSettingsPage = 'app' | 'bluetooth' | 'location';
