import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, showToast, TextField, useAsyncAction, useSheet } from '../../components';
import { getErrorMessage } from '../../i18n';
import { useSyncEngine } from '../../sync';
import { parseInviteCode } from './inviteCode';

export function JoinNetworkButton(): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'join' });
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  const acceptance = useAsyncAction(async () => {
    const result = parseInviteCode(text);
    if ('error' in result) return setErrorMessage(t(result.error));
    try {
      const { id: networkId, name } = await engine.acceptInvite(result.code);
      changeText('');
      showToast({ message: t('joined', { name }) });
      closeSheet(() => navigation.navigate('Network', { networkId }));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  });

  return (
    <>
      <Button variant="secondary" icon="ticket-outline" label={t('open')} onPress={openSheet} />
      <Sheet
        {...sheetProps}
        title={t('title')}
        isDraggable={false}
        footer={
          <Button label={t('submit')} isLoading={acceptance.isRunning} onPress={acceptance.run} />
        }
      >
        <TextField
          label={t('label')}
          placeholder={t('placeholder')}
          hint={t('hint')}
          error={errorMessage}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => acceptance.run()}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
        />
      </Sheet>
    </>
  );
}
