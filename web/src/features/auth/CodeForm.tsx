import {
  getErrorMessage,
  i18n,
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
} from '@eavelight/core/text';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Banner, Button, ErrorBanner, TextField } from '../../components';
import { api, signIn } from '../../data';

const t = i18n.getFixedT(null, 'auth');

export function CodeForm({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const verification = useMutation({
    mutationFn: (digits: string) => signIn(email, digits),
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });
  const codeRequest = useMutation({ mutationFn: () => api.requestCode({ email }) });

  function submitCode(digits: string): void {
    if (digits.length !== SIGN_IN_CODE_LENGTH) setErrorMessage(t('incompleteCode'));
    else if (!verification.isPending) verification.mutate(digits);
  }

  function changeCode(text: string): void {
    const digits = normalizeSignInCode(text);
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === SIGN_IN_CODE_LENGTH) submitCode(digits);
  }

  return (
    <form
      className="flex flex-col gap-4"
      onSubmit={(event) => {
        event.preventDefault();
        submitCode(code);
      }}
    >
      <div>
        <h1 className="text-heading font-semibold">{t('codeTitle')}</h1>
        <p className="hint mt-1 break-words">
          {t('codeSentTo')} <b className="text-foreground">{email}</b>
        </p>
      </div>
      <TextField
        label={t('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        hint={t('codeHint')}
        error={errorMessage}
        value={code}
        onChange={(event) => changeCode(event.target.value)}
      />
      <Button type="submit" variant="primary" isLoading={verification.isPending}>
        {t('signIn')}
      </Button>
      {codeRequest.isSuccess && <Banner tone="success">{t('resent')}</Banner>}
      <ErrorBanner error={codeRequest.error} />
      <div className="-mx-4 flex justify-between">
        <Button variant="link" onClick={onBack}>
          Use another e-mail
        </Button>
        <Button
          variant="link"
          isLoading={codeRequest.isPending}
          onClick={() => codeRequest.mutate()}
        >
          {t('resend')}
        </Button>
      </div>
    </form>
  );
}
