import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../clock.ts';
import type { Settings } from '../settings.ts';

const TIMEOUT_MS = 10 * SECOND_MS;

/** Plain text only, so nothing that a user typed can become markup. */
export interface Letter {
  subject: string;
  text: string;
}

export interface Mailer {
  send(recipient: string, letter: Letter): Promise<void>;
  close(): void;
}

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async send(recipient, { subject, text }) {
      const from = { name: 'Pots', address: mailFrom };
      await transport.sendMail({ from, to: recipient, subject, text });
    },
    close: () => transport.close(),
  };
}
