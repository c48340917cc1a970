import { ifrRoutesEndpoint } from '../../src/contract/ifrRoutesEndpoint';
import { memoizeByIdentity } from '../../src/domain/collections/memoizeByIdentity';
import type { IfrRouteQuery, IfrRoutesResponse } from '../../src/domain/ifr/ifrRoute';
import type { UserHandler } from '../http/EndpointHandler';
import { createIfrRouter } from './createIfrRouter';

const getRouter = memoizeByIdentity(createIfrRouter);

export const ifrRoutesHandler: UserHandler<IfrRouteQuery, IfrRoutesResponse> = {
  endpoint: ifrRoutesEndpoint,
  access: 'subscribed',
  maxBodyBytes: 4096,
  maxRequestsPerHour: 600,
  handleRequest: (query, { dependencies }) => getRouter(dependencies).findRoutes(query),
};
