import type { SpeechRecognizer } from '@eavelight/app/src/services';

const PHRASES = ['Make the roofline purple', 'Play candy cane', 'Dim the lights to thirty percent'];
const WORD_INTERVAL_MS = 400;

/** Stands in for the microphone: transcribes the next of `PHRASES`, one word at a time. */
export function createScriptedSpeechRecognizer(): SpeechRecognizer {
  let recognitionCount = 0;
  return {
    isAvailable: () => Promise.resolve(true),
    startRecognition(_contextualPhrases, listener) {
      const words = PHRASES[recognitionCount++ % PHRASES.length]!.split(' ');
      let wordCount = 0;
      const timer = setInterval(() => {
        if (wordCount === words.length) stop();
        else listener.onTranscript(words.slice(0, ++wordCount).join(' '), false);
      }, WORD_INTERVAL_MS);
      const stop = (): void => {
        clearInterval(timer);
        listener.onTranscript(words.slice(0, wordCount).join(' '), true);
        listener.onEnd(null);
      };
      return { stop, cancel: () => clearInterval(timer) };
    },
  };
}
