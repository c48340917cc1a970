import axios from 'axios';

import { getServiceUrl } from './backendAddresses';
import type { TestAccount, TestAccountOptions } from './testLogins';

export interface InboxMessage {
  readonly id: string;
  readonly receivedAt: string;
  readonly recipients: readonly string[];
  readonly replyTo: string | null;
  readonly subject: string;
  readonly text: string;
}

/** Returns the mail that the local SMTP server has received, newest first. */
export async function fetchInboxMessages(recipient?: string): Promise<InboxMessage[]> {
  const response = await axios.get<InboxMessage[]>(`${getServiceUrl('control')}/messages`, { params: { recipient } });
  return response.data;
}

/** Reads the code from the newest sign-in mail. `requestSignInCode` resolves only after the mail was delivered. */
export async function fetchSignInCode(email: string): Promise<string> {
  const messages = await fetchInboxMessages(email);
  const code = messages.map((message) => /sign-in code is (\d{6})/.exec(message.text)?.[1]).find(Boolean);
  if (code === undefined) throw new Error(`The inbox holds no sign-in code for ${email}`);
  return code;
}

/** Creates an account with a unique address. By default it has an active subscription and no role. */
export async function createTestAccount(options: Partial<TestAccountOptions> = {}): Promise<TestAccount> {
  const response = await axios.post<TestAccount>(`${getServiceUrl('control')}/accounts`, options);
  return response.data;
}
