import path from 'node:path';
import express, { Router } from 'express';

/** The built web app. Any path that is not a file is one of its screens. */
export function webRoutes(webDir) {
  const routes = Router();
  // These have their content's hash in their names.
  for (const folder of ['_expo/static', 'assets']) {
    routes.use(`/${folder}`, express.static(path.join(webDir, folder), { immutable: true, maxAge: '1y' }));
  }
  routes.use(express.static(webDir));
  routes.get(/^[^.]*$/, (_req, res) =>
    res.sendFile('index.html', { root: webDir }, (error) => {
      if (error && !res.headersSent) res.status(404).type('text').send('The web app is not built. Run "npm start".');
    }),
  );
  return routes;
}
