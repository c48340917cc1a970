import { createTransport } from 'nodemailer';

import { HttpError } from '../http/HttpError';
import type { Mailer } from './Mailer';

const SMTP_TIMEOUT_MS = 8_000;

interface SmtpOptions {
  readonly host: string;
  readonly port: number;
  readonly secure?: boolean;
  readonly requireTLS?: boolean;
  readonly auth?: { readonly user: string; readonly pass: string };
}

export function createSmtpMailer(smtpOptions: SmtpOptions, senderEmail: string): Mailer {
  const transport = createTransport({
    ...smtpOptions,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ ...message, from: { name: 'Hoverline', address: senderEmail } });
      } catch (error) {
        throw new HttpError('mailFailed', 'The SMTP server did not accept the message', { cause: error });
      }
    },
  };
}
