import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import morgan from 'morgan';
import { answerError } from './middleware/errors.middleware.js';
import { apiRoutes } from './routes/api.routes.js';
import { webRoutes } from './routes/web.routes.js';

const CONTENT_SECURITY = {
  'img-src': ["'self'", 'data:', 'blob:'],
  'connect-src': ["'self'", 'data:', 'blob:'],
  'font-src': ["'self'", 'data:'],
  'style-src': ["'self'", "'unsafe-inline'"],
  // It would break a farm that serves plain http on its own network.
  'upgrade-insecure-requests': null,
};

// Without the query, where a careless caller might put a token.
morgan.token('path', ({ originalUrl }) => originalUrl.split('?')[0]);

export function createApp({ webDir, corsOrigins }) {
  const app = express();
  app.set('etag', false);
  // Every tablet polls every five seconds, so only what was turned down is logged.
  app.use(morgan(':date[iso] :method :path :status :response-time ms', { skip: (_req, res) => res.statusCode < 400 }));
  app.disable('x-powered-by');
  // Most of helmet's headers are for pages, which a sync's answer can never be, and would triple the size of an idle poll.
  const pageHeaders = helmet({ contentSecurityPolicy: { directives: CONTENT_SECURITY } });
  const syncHeaders = helmet.noSniff();
  app.use((req, res, next) =>
    (req.method === 'POST' && req.path === '/api/sync' ? syncHeaders : pageHeaders)(req, res, next),
  );
  if (corsOrigins.length) app.use(cors({ origin: corsOrigins }));
  app.use(compression());
  app.use('/api', apiRoutes);
  app.use(webRoutes(webDir));
  app.use(answerError);
  return app;
}
