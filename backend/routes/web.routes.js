import path from 'node:path';
import express, { Router } from 'express';

const FOR_EVER = { immutable: true, maxAge: '1y' };
const PACKED_SCRIPT = { 'Content-Encoding': 'br', 'Content-Type': 'text/javascript; charset=utf-8' };

/** The built web app. Any path that is not a file is one of its screens. */
export function webRoutes(webDir) {
  const routes = Router();
  // The build packs the bundle a fifth smaller than there is time for here.
  routes.get(/^\/_expo\/static\/js\/web\/[\w-]+\.js$/, (req, res, next) => {
    if (!req.acceptsEncodings('br')) return next();
    const options = { root: webDir, headers: PACKED_SCRIPT, ...FOR_EVER };
    res.vary('Accept-Encoding').sendFile(`${req.path}.br`, options, (error) => error && !res.headersSent && next());
  });
  // These have their content's hash in their names.
  for (const folder of ['_expo/static', 'assets']) {
    routes.use(`/${folder}`, express.static(path.join(webDir, folder), FOR_EVER));
  }
  routes.use(express.static(webDir));
  routes.get(/^[^.]*$/, (_req, res) =>
    res.sendFile('index.html', { root: webDir }, (error) => {
      if (error && !res.headersSent) res.status(404).type('text').send('The web app is not built. Run "npm start".');
    }),
  );
  return routes;
}
