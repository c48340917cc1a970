import { createPortalLinkEndpoint, type EmptyBody } from '../../src/contract/accountEndpoints';
import { createPortalToken } from '../accounts/portalTokens';
import type { UserHandler } from '../http/EndpointHandler';

export const createPortalLinkHandler: UserHandler<EmptyBody, { url: string }> = {
  endpoint: createPortalLinkEndpoint,
  access: 'signedIn',
  maxBodyBytes: 1_024,
  maxRequestsPerHour: 60,
  async handleRequest(_request, { dependencies, userId }) {
    const token = await createPortalToken(dependencies, 'link', userId);
    return { url: `${dependencies.settings.portalUrl}/link?token=${token}` };
  },
};
