import { getErrorMessage, i18n, signInFormSchema } from '@eavelight/core/text';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { IoMail } from 'react-icons/io5';

import { Button, TextField } from '../../components';
import { api } from '../../data';

const t = i18n.getFixedT(null, 'auth');

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const { register, handleSubmit, setError, formState } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(signInFormSchema),
  });
  const requestCode = handleSubmit(async ({ email }) => {
    try {
      await api.requestCode({ email });
      onCodeSent(email);
    } catch (error) {
      setError('email', { message: getErrorMessage(error) });
    }
  });
  return (
    <form noValidate className="flex flex-col gap-4" onSubmit={(event) => void requestCode(event)}>
      <h1 className="text-heading font-semibold">Sign in to the console</h1>
      <TextField
        label={t('email')}
        type="email"
        autoComplete="email"
        autoFocus
        placeholder={t('emailPlaceholder')}
        error={formState.errors.email?.message}
        {...register('email')}
      />
      <Button type="submit" variant="primary" icon={IoMail} isLoading={formState.isSubmitting}>
        {t('sendCode')}
      </Button>
      <p className="hint">
        Use the same e-mail as in the Eavelight app. We’ll send you an 8-digit code.
      </p>
    </form>
  );
}
