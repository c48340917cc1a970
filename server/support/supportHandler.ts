import type { EmptyBody } from '../../src/contract/accountEndpoints';
import { supportEndpoint, type SupportRequest } from '../../src/contract/supportEndpoint';
import { readUserEmail } from '../accounts/users';
import type { UserHandler } from '../http/EndpointHandler';

export const supportHandler: UserHandler<SupportRequest, EmptyBody> = {
  endpoint: supportEndpoint,
  access: 'signedIn',
  maxBodyBytes: 65_536,
  maxRequestsPerHour: 10,
  async handleRequest({ subject, message, clientDescription }, { dependencies, userId }) {
    const email = await readUserEmail(dependencies.firestore, userId);
    await dependencies.mailer.sendMail({
      to: dependencies.settings.supportEmail,
      replyTo: email,
      subject: `[Support] ${subject}`,
      text: `Account: ${email} (${userId})\nApp: ${clientDescription}\n\n${message}`,
    });
    return {};
  },
};
