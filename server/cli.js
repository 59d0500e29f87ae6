#!/usr/bin/env node
import { program } from 'commander';

import { SetupError } from './config.js';

// Each command loads only its own code, which keeps start-up short.
const runner =
    (name) =>
    async (...args) =>
        (await import(`./commands/${name}.js`)).run(...args);

const serverCommand = (name, description) =>
    program
        .command(name)
        .description(description)
        .option('--host <address>', 'address to listen on (default: 127.0.0.1)')
        .option('--port <number>', 'port to listen on; 0 picks a free one (default: 3000)')
        .action(runner(name));

program.name('packstring').description('The Packstring server.');

serverCommand('serve', 'run the server, on PostgreSQL when DATABASE_URL is set')
    .option('--data <dir>', 'folder of the embedded database', 'data')
    .option('--sample-data', 'fill an empty database with the sample marketplace');

serverCommand('standin', 'run the server in memory for development and tests; the code is 000000').option(
    '--empty',
    'start without the sample marketplace',
);

try {
    await program.parseAsync();
} catch (error) {
    if (!(error instanceof SetupError)) throw error;
    program.error(error.message);
}
