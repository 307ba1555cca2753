import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components';
import { useApi } from '../../sync';
import { HookTest } from './HookTest';

export function VoiceRequestForm({ token }: { token: string | null }): ReactElement {
  const { t } = useTranslation('automation', { keyPrefix: 'request' });
  const api = useApi();
  const [text, setText] = useState<string>(t('defaultPhrase'));
  const phrase = text.trim();
  return (
    <>
      <TextField
        label={t('phrase')}
        error={phrase ? undefined : t('phraseRequired')}
        value={text}
        onChangeText={setText}
        enterKeyHint="done"
      />
      {phrase !== '' && (
        <HookTest
          body={{ phrase }}
          token={token}
          callHook={(...request) => api.callVoiceHook(...request)}
        />
      )}
    </>
  );
}
