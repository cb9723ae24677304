import { Router } from 'express';
import { canRead, canReadReport, canWrite, REPORTS, RESOURCES } from '../../valueobjects/index.js';
import { AccountsController } from '../controllers/accounts.controller.js';
import { ApplicationsController } from '../controllers/applications.controller.js';
import { GradedStockController } from '../controllers/graded-stock.controller.js';
import { RecordsController } from '../controllers/records.controller.js';
import { ReportsController } from '../controllers/reports.controller.js';
import { ScoutingController } from '../controllers/scouting.controller.js';
import { SyncController } from '../controllers/sync.controller.js';
import { SystemController } from '../controllers/system.controller.js';
import { authenticate, permit } from '../middleware/access.middleware.js';
import { readJson, readPhoto } from '../middleware/bodies.middleware.js';
import { commandFor, noSuchCall } from './writes.routes.js';

const reads = Router();

reads.get('/company', RecordsController.company);
reads.get('/weather', ApplicationsController.weather);
reads.get('/graded-stock/:id/movements', GradedStockController.movements);
reads.get('/scout-observations/:id/photo', ScoutingController.photo);
for (const name of Object.keys(REPORTS)) {
  reads.get(`/reports/${name}`, permit(canReadReport, name), (req, res) => ReportsController.get(name, req, res));
}
for (const name of Object.keys(RESOURCES).filter((name) => name !== 'company')) {
  reads.get(`/${name}`, permit(canRead, name), (req, res) => RecordsController.list(name, req, res));
  reads.get(`/${name}/:id`, permit(canRead, name), (req, res) => RecordsController.get(name, req, res));
}
reads.use((_req, _res, next) => next(noSuchCall()));

const writes = Router();

writes.post(
  '/scout-observations/:id/photo',
  permit(canWrite, 'scout-observations'),
  readPhoto,
  ScoutingController.attachPhoto,
);
writes.use(readJson);
writes.post('/sync', (req, res) => SyncController.exchange(commandFor, req, res));
writes.post('/invites', permit(canWrite, 'users'), AccountsController.invite);
writes.use((req, res) => RecordsController.answer(commandFor(req.user, req.method, req.path, req.body), req, res));

export const apiRoutes = Router();

apiRoutes.use((_req, res, next) => {
  // Tablets are shared, so the browser must keep no answer for the next user.
  res.set('Cache-Control', 'no-store');
  next();
});
apiRoutes.get('/health', SystemController.health);
apiRoutes.post('/auth/register', readJson, AccountsController.register);
apiRoutes.post('/auth/login', readJson, AccountsController.login);
apiRoutes.post('/auth/accept', readJson, AccountsController.accept);
apiRoutes.use(authenticate, (req, res, next) =>
  (['GET', 'HEAD'].includes(req.method) ? reads : writes)(req, res, next),
);
