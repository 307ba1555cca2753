import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Panel } from './Controls';

const MAX_MESSAGE_COUNT = 6;

interface MailMessage {
  to: string;
  subject: string;
  body: string;
  receivedAt: string;
}

async function fetchLatestMail(): Promise<MailMessage[]> {
  const response = await fetch('/mail');
  if (!response.ok) throw new Error(`GET /mail returned status ${response.status}`);
  const { messages } = (await response.json()) as { messages: MailMessage[] };
  return messages
    .sort((first, second) => Date.parse(second.receivedAt) - Date.parse(first.receivedAt))
    .slice(0, MAX_MESSAGE_COUNT);
}

export function MailPanel(): ReactElement {
  const { data: messages, isError } = useQuery({ queryKey: ['mail'], queryFn: fetchLatestMail });
  return (
    <Panel title="Mail">
      {isError && <p className="secondary warning">The API server is not answering.</p>}
      {messages?.length === 0 && <p className="secondary">Sign-in codes arrive here.</p>}
      {messages?.map(({ to, subject, body, receivedAt }, index) => (
        <details key={`${receivedAt} ${to} ${subject}`} open={index === 0}>
          <summary>
            {subject}
            <span className="caption">
              {to} · {new Date(receivedAt).toLocaleTimeString()}
            </span>
          </summary>
          <p className="mail-body">{body.trim()}</p>
        </details>
      ))}
    </Panel>
  );
}
