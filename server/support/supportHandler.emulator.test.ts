import { expect, it } from 'vitest';

import { fetchInboxMessages } from '../../dev/backend/controlClient';
import { createSignedInClient, emulatorDependencies } from '../../dev/testing/serverFixtures';
import { supportEndpoint } from '../../src/contract/supportEndpoint';

const { supportEmail } = emulatorDependencies.settings;

async function sendSupportForm(subject: string, message: string) {
  const { apiClient, email } = await createSignedInClient();
  await apiClient.callEndpoint(supportEndpoint, { subject, message, clientDescription: '1.0.0, ios 26' });
  return (await fetchInboxMessages(supportEmail)).find(({ replyTo }) => replyTo === email);
}

it('mails the form to support, with the account’s address to reply to', async () => {
  const mail = await sendSupportForm('Hütte <b>2</b>', 'Line one\nLine two');

  expect(mail).toMatchObject({
    subject: '[Support] Hütte <b>2</b>',
    text: expect.stringContaining('Line one\nLine two'),
  });
});

it('keeps a line break in the subject from starting a new header', async () => {
  const mail = await sendSupportForm('Hello\r\nBcc: other@hoverline.test', 'Text');

  expect(mail).toMatchObject({ recipients: [supportEmail], subject: '[Support] Hello Bcc: other@hoverline.test' });
});
