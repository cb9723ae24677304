export { buildWeb as default } from '../../scripts/build-web.js';
