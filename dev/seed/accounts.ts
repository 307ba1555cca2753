import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { type ApiClient, createApiClient, type Role, type SignInResult } from '@eavelight/api';

const MAIL_POLL_INTERVAL_MS = 50;
const MAIL_TIMEOUT_MS = 30_000;

export interface Login {
  email: string;
  displayName: string;
}

export interface Account extends SignInResult {
  api: ApiClient;
}

export interface MailMessage {
  to: string;
  subject: string;
  body: string;
  receivedAt: string;
}

export const TEST_LOGINS: Record<Role, Login> = {
  owner: { email: 'owner@example.com', displayName: 'Pat Rivera' },
  member: { email: 'member@example.com', displayName: 'Sam Rivera' },
  installer: { email: 'installer@example.com', displayName: 'Jordan Lee' },
};

/** The mail that the dev server received for `email`, newest first. */
async function listMail(apiUrl: string, email: string): Promise<MailMessage[]> {
  const response = await fetch(`${apiUrl}/dev/mail`);
  const { messages } = (await response.json()) as { messages: MailMessage[] };
  return messages.filter((message) => message.to === email);
}

/** Runs `requestCode` and returns the sign-in code in the mail that it causes. */
export async function receiveSignInCode(
  apiUrl: string,
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const [previousMessage] = await listMail(apiUrl, email);
  await requestCode();
  const deadline = performance.now() + MAIL_TIMEOUT_MS;
  while (performance.now() < deadline) {
    const [message] = await listMail(apiUrl, email);
    const code = message?.body.match(/\d{4} ?\d{4}/)?.[0];
    if (code && message?.receivedAt !== previousMessage?.receivedAt) return code;
    await delay(MAIL_POLL_INTERVAL_MS);
  }
  throw new Error(`No sign-in code for ${email} arrived within ${MAIL_TIMEOUT_MS} ms.`);
}

export async function signIn(apiUrl: string, { email, displayName }: Login): Promise<Account> {
  let token: string | null = null;
  const api = createApiClient({ baseUrl: apiUrl, getToken: () => token });
  const code = await receiveSignInCode(apiUrl, email, () => api.requestCode({ email }));
  ({ token } = await api.verifyCode({ email, code }));
  return { api, token, user: await api.updateUser({ displayName }) };
}

export async function addMember(
  owner: Account,
  networkId: string,
  invitee: Account,
  role: Role,
): Promise<void> {
  const code = Array.from({ length: 8 }, () => randomInt(2, 10)).join('');
  await owner.api.createInvite(networkId, { id: randomUUID(), code, role, isHandover: false });
  await invitee.api.acceptInvite({ code });
}
