import { type ReactElement, useState } from 'react';

import { Banner, StreetIllustration, Wordmark } from '../../components';
import { useSession } from '../../data';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInPage(): ReactElement {
  const expiredEmail = useSession((state) => state.expiredEmail);
  const [{ email, isCodeSent }, setStep] = useState({
    email: expiredEmail ?? '',
    isCodeSent: false,
  });
  return (
    <main className="flex min-h-dvh max-lg:flex-col">
      <title>Sign in · Eavelight</title>
      <div className="flex flex-col justify-between overflow-hidden border-outline bg-preview bg-gradient-to-b from-preview to-[#221d52] text-white lg:flex-[3] lg:border-r-2 lg:pb-16">
        <div className="relative my-auto p-10 lg:p-16">
          <p className="text-title font-bold lg:text-display">
            Every light.
            <br />
            Every site.
            <br />
            <span className="text-amber-200">Every night of the year.</span>
          </p>
          <p className="mt-4 max-w-md text-gray-300">
            Run thousands of outdoor lights from one desk: see what needs attention, change whole
            streets at once, and plan the year.
          </p>
        </div>
        <StreetIllustration className="w-full" />
      </div>
      <div className="grid flex-[2] place-items-center p-8">
        <div className="flex w-full max-w-sm flex-col gap-5">
          <Wordmark className="h-12 self-start" />
          {expiredEmail && (
            <Banner tone="warning">You were signed out. Sign in again to continue.</Banner>
          )}
          {isCodeSent ? (
            <CodeForm email={email} onBack={() => setStep({ email, isCodeSent: false })} />
          ) : (
            <EmailForm
              initialEmail={email}
              onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
            />
          )}
        </div>
      </div>
    </main>
  );
}
