import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, IconButton, Text, TextField } from '../../components';
import { useRecords } from '../../sync';

const EXAMPLES = ['turnOn', 'random', 'white', 'effect'] as const;

interface PhraseFormProps {
  /** Returns whether the phrase was understood. Other text stays in the field for correction. */
  onSubmit: (phrase: string) => boolean;
  onFocus: () => void;
}

export function PhraseForm({ onSubmit, onFocus }: PhraseFormProps): ReactElement {
  const { t } = useTranslation('voice');
  const [text, setText] = useState('');
  const groupName = useRecords(({ groups }) => Object.values(groups)[0]?.name);
  const examples = EXAMPLES.map((example) =>
    t(`examples.${example}`, { name: groupName ?? t('allLights') }),
  );
  const isEmpty = text.trim() === '';

  function submitText(): void {
    if (!isEmpty && onSubmit(text.trim())) setText('');
  }

  return (
    <>
      <View className="flex-row items-center gap-2">
        <TextField
          label={t('command')}
          autoCapitalize="none"
          enterKeyHint="send"
          submitBehavior="submit"
          value={text}
          onChangeText={setText}
          onFocus={onFocus}
          onSubmitEditing={submitText}
          className="flex-1"
        />
        <IconButton
          isOutlined
          icon="arrow-up"
          label={t('send')}
          isDisabled={isEmpty}
          onPress={submitText}
        />
      </View>
      <View>
        <Text variant="secondary" color="muted">
          {t('examplesTitle')}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          {examples.map((example) => (
            <Chip key={example} label={example} onPress={() => onSubmit(example)} />
          ))}
        </View>
      </View>
    </>
  );
}
