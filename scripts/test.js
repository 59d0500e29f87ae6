// Runs the *.test.js files under the given folders, since Node 20's --test takes no patterns.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { emptyCluster } from '../server/db/snapshot.js';
import { startPostgres } from '../server/testing/processes.js';
import { filesUnder } from './checkout.js';

const FILE_TIMEOUT_MS = 20 * 60_000;

const { values: flags, positionals: folders } = parseArgs({
    options: { postgres: { type: 'boolean' }, browser: { type: 'boolean' }, only: { type: 'string', default: '' } },
    allowPositionals: true,
});
const files = folders.flatMap(filesUnder).filter((file) => file.endsWith('.test.js') && file.includes(flags.only));
if (files.length === 0) throw new Error(`No test file's path contains "${flags.only}".`);

// Made once here, rather than by each of the first test files.
await emptyCluster();
const cluster = flags.postgres && !process.env.TEST_DATABASE_URL ? await startPostgres() : null;

// A browser test keeps a server and a browser busy, and each file on PostgreSQL takes a dozen connections or more.
const concurrency = Math.min(6, Math.ceil(availableParallelism() / (flags.browser ? 2 : 1)));
const options = [`--test-concurrency=${concurrency}`, `--test-timeout=${FILE_TIMEOUT_MS}`, '--test-reporter=spec'];
const tests = spawn(process.execPath, ['--test', ...options, ...files], {
    stdio: 'inherit',
    env: { ...process.env, ...(cluster && { TEST_DATABASE_URL: cluster.url }) },
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => tests.kill(signal));
const [code] = await once(tests, 'exit');
await cluster?.remove();
process.exitCode = code ?? 1;
