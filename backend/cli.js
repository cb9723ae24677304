#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { backup, restore } from './commands/backups.command.js';
import { check } from './commands/check.command.js';
import { resetPassword } from './commands/reset-password.command.js';
import { readSettings } from './config/settings.config.js';

const HELP = `Usage: flower-farm [command]

  serve                 Serve the app and the API. This is the default.
  backup [FILE]         Write the whole database to one file. Safe while serving.
  restore FILE          Replace the database with a backup, keeping what it replaces. Stop the server first.
  check                 Hold every balance against its facts. Exits with 1 if any is wrong.
  reset-password EMAIL  Print a one-time code with which that user sets a new password.

Settings come from the environment, or from .env in the working folder:

  PORT          3000
  HOST          127.0.0.1, which only this machine can reach
  DATA_DIR      The folder of the SQLite database and the backups
  DATABASE_URL  mysql://user:password@host:3306/database, for MySQL or MariaDB instead of SQLite
  CORS_ORIGINS  Other web addresses whose pages may call the API`;

/** `takes` is how many arguments a command may be given. */
const COMMANDS = new Map([
  ['serve', { takes: [0], run: () => import('./server.js') }],
  ['backup', { takes: [0, 1], run: backup }],
  ['restore', { takes: [1], run: restore }],
  ['check', { takes: [0], run: check }],
  ['reset-password', { takes: [1], run: resetPassword }],
]);

async function main() {
  const { values, positionals } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
    strict: false,
  });
  if (values.help) return console.log(HELP);
  const [name = 'serve', ...args] = positionals;
  const command = COMMANDS.get(name);
  if (command?.takes.includes(args.length) && !Object.keys(values).length) return command.run(readSettings(), ...args);
  console.error(`"flower-farm ${process.argv.slice(2).join(' ')}" is not one of these.\n\n${HELP}`);
  process.exitCode = 2;
}

try {
  await main();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
