import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Readable } from 'node:stream';

import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';

import { getPort, LOOPBACK_HOST } from './backendAddresses';
import type { InboxMessage } from './controlClient';

async function parseMessage(stream: Readable, session: SMTPServerSession): Promise<InboxMessage> {
  const mail = await simpleParser(stream);
  return {
    id: randomUUID(),
    receivedAt: new Date().toISOString(),
    recipients: session.envelope.rcptTo.map(({ address }) => address),
    replyTo: mail.replyTo?.text ?? null,
    subject: mail.subject ?? '',
    text: mail.text ?? '',
  };
}

/** Accepts every message, relays none, and listens until the process exits. */
export async function startSmtpServer(onMessage: (message: InboxMessage) => void): Promise<void> {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      parseMessage(stream, session)
        .then(onMessage)
        .then(() => callback(), callback);
    },
  });
  server.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  await once(server.listen(getPort('smtp'), LOOPBACK_HOST), 'listening');
}
