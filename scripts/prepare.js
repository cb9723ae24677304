// npm runs this for `npm pack` and for an install from a git URL, and both must ship the built web app.
// It also runs it after `npm ci`, where the build is left to the command that needs it.
import { buildWeb } from './build-web.js';

if (process.env.npm_command !== 'ci') await buildWeb();
