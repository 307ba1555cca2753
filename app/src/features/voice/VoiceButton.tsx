import { BUILT_IN_EFFECTS } from '@eavelight/core';
import { uniq } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Sheet, Text } from '../../components';
import { useRecords } from '../../sync';
import { MicrophonePanel } from './MicrophonePanel';
import { PhraseForm } from './PhraseForm';
import { useSpeechInput } from './useSpeechInput';
import { useVoiceCommands } from './useVoiceCommands';
import { VoiceResultCard } from './VoiceResultCard';

/** The microphone button and its sheet. Opening the sheet starts listening where that is possible. */
export function VoiceButton(): ReactElement {
  const { t } = useTranslation('voice');
  const [isOpen, setIsOpen] = useState(false);
  const speech = useSpeechInput();
  const { result, executePhrase, undoResult, clearResult } = useVoiceCommands();
  const namedTables = useRecords(({ groups, scenes, effects }) => [groups, scenes, effects]);

  function startListening(): void {
    const records = [
      ...namedTables.flatMap((table) => Object.values<{ name: string }>(table)),
      ...BUILT_IN_EFFECTS,
    ];
    const names = uniq(records.map(({ name }) => name));
    speech.startListening(names, executePhrase);
  }

  function openSheet(): void {
    clearResult();
    setIsOpen(true);
    if (speech.isAvailable) startListening();
  }

  function closeSheet(): void {
    speech.cancelListening();
    setIsOpen(false);
  }

  function executeTypedPhrase(phrase: string): boolean {
    speech.cancelListening();
    return executePhrase(phrase);
  }

  return (
    <>
      <IconButton isOutlined icon="mic" label={t('title')} onPress={openSheet} />
      <Sheet title={t('title')} isOpen={isOpen} onClose={closeSheet}>
        {speech.isAvailable && <MicrophonePanel speech={speech} onStart={startListening} />}
        {speech.isAvailable === false && (
          <Text variant="secondary" color="muted">
            {t('typingOnly')}
          </Text>
        )}
        {result && <VoiceResultCard result={result} onUndo={undoResult} />}
        <PhraseForm onSubmit={executeTypedPhrase} onFocus={speech.cancelListening} />
      </Sheet>
    </>
  );
}
