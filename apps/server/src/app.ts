import { secureHeaders } from 'hono/secure-headers';
import { accountRoutes } from './features/account/routes';
import { authRoutes } from './features/auth/routes';
import { billingEventRoutes, billingRoutes } from './features/billing/routes';
import { caseRoutes } from './features/cases/routes';
import { chatRoutes } from './features/chat/routes';
import { deadlineRoutes } from './features/deadlines/routes';
import { documentRoutes } from './features/documents/routes';
import { paperRoutes } from './features/papers/routes';
import { prepRoutes } from './features/prep/routes';
import { scanRoutes } from './features/scans/routes';
import { statusRoutes } from './features/status/routes';
import { discardRefusedBody } from './http/discard-refused-body';
import { limitBody } from './http/limit-body';
import { limitUploads } from './http/limit-uploads';
import { logRequests } from './http/log-requests';
import { replyNotFound, replyWithError } from './http/reply-with-error';
import { requireSession } from './http/require-session';
import { createRouter } from './http/router';
import { UPLOAD_PATHS } from './http/upload';
import type { Services } from './services';

const OPEN_ROUTES = [statusRoutes, authRoutes, billingEventRoutes];

const SIGNED_IN_ROUTES = [
  accountRoutes,
  billingRoutes,
  scanRoutes,
  paperRoutes,
  caseRoutes,
  deadlineRoutes,
  prepRoutes,
  documentRoutes,
  chatRoutes,
];

export const createApp = (services: Services) => {
  const app = createRouter();
  app.use(logRequests(services.log), secureHeaders(), discardRefusedBody, limitBody);
  app.use((context, next) => {
    // Keeps contract text out of the phone's HTTP cache.
    context.header('Cache-Control', 'no-store');
    return next();
  });
  app.onError(replyWithError(services.log));
  app.notFound(replyNotFound);

  for (const routes of OPEN_ROUTES) app.route('/', routes(services));

  const signedIn = createRouter();
  for (const routes of SIGNED_IN_ROUTES) signedIn.route('/', routes(services));
  // Guarding by the routes' own paths means that no route can be added without the check.
  for (const resource of new Set(signedIn.routes.map(({ path }) => path.split('/')[1]))) {
    app.use(`/${resource}/*`, requireSession(services));
  }
  app.on('POST', UPLOAD_PATHS, limitUploads());
  app.route('/', signedIn);
  return app;
};
