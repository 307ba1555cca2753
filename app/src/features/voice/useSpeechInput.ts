import { useEffect, useRef, useState } from 'react';

import { type SpeechErrorCode, type SpeechRecognition, useServices } from '../../services';

export interface SpeechInput {
  /** Null until the recognizer has answered. */
  isAvailable: boolean | null;
  isListening: boolean;
  partialTranscript: string;
  errorCode: SpeechErrorCode | null;
  startListening: (contextualPhrases: string[], onPhrase: (phrase: string) => void) => void;
  /** Ends recording and delivers what was said. */
  stopListening: () => void;
  cancelListening: () => void;
}

export function useSpeechInput(): SpeechInput {
  const { speechRecognizer } = useServices();
  const recognitionRef = useRef<SpeechRecognition>(null);
  const [isAvailable, setIsAvailable] = useState<boolean | null>(null);
  const [isListening, setIsListening] = useState(false);
  const [partialTranscript, setPartialTranscript] = useState('');
  const [errorCode, setErrorCode] = useState<SpeechErrorCode | null>(null);

  useEffect(() => {
    speechRecognizer.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
    return () => recognitionRef.current?.cancel();
  }, [speechRecognizer]);

  function cancelListening(): void {
    recognitionRef.current?.cancel();
    recognitionRef.current = null;
    setIsListening(false);
    setErrorCode(null);
  }

  function startListening(contextualPhrases: string[], onPhrase: (phrase: string) => void): void {
    cancelListening();
    setPartialTranscript('');
    setIsListening(true);
    recognitionRef.current = speechRecognizer.startRecognition(contextualPhrases, {
      onTranscript(transcript, isFinal) {
        setPartialTranscript(transcript);
        if (isFinal && transcript.trim() !== '') onPhrase(transcript);
      },
      onEnd(endErrorCode) {
        recognitionRef.current = null;
        setIsListening(false);
        setErrorCode(endErrorCode);
      },
    });
  }

  const stopListening = (): void => recognitionRef.current?.stop();
  return {
    isAvailable,
    isListening,
    partialTranscript,
    errorCode,
    startListening,
    stopListening,
    cancelListening,
  };
}
