import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { bookNextMonth, startServe, tempFolder } from '../server/testing/processes.js';
import { ROOT } from './checkout.js';

const npm = (cwd, ...args) =>
    execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

const INSTALL = ['install', '--prefer-offline', '--no-audit', '--no-fund'];
const folder = tempFolder();

function installTarballGlobally() {
    const [{ filename }] = JSON.parse(npm(ROOT, 'pack', '--json', '--pack-destination', folder));
    npm(folder, ...INSTALL, '--global', '--prefix', folder, path.join(folder, filename));
    return path.join(folder, 'lib/node_modules/packstring');
}

function installInProject(source) {
    writeFileSync(path.join(folder, 'package.json'), '{}');
    npm(folder, ...INSTALL, source);
    return path.join(folder, 'node_modules/packstring');
}

// PACKAGE_SOURCE checks another source than this checkout's tarball, such as a git URL.
const { PACKAGE_SOURCE } = process.env;
const installed = PACKAGE_SOURCE ? installInProject(PACKAGE_SOURCE) : installTarballGlobally();
const cli = path.join(folder, PACKAGE_SOURCE ? 'node_modules/.bin' : 'bin', 'packstring');

test('the package holds no tests and no testing helpers', () => {
    const files = readdirSync(installed, { recursive: true });
    const ownFiles = files.filter((file) => !/^node_modules\/(?!@packstring)/.test(file));
    assert.deepEqual(
        ownFiles.filter((file) => /\.test\.js$|\btesting\b/.test(file)),
        [],
    );
});

test('the installed command serves the app and takes a booking', async (t) => {
    const server = await startServe({ cli, args: ['--sample-data'] });
    t.after(server.stop);

    const page = String(await server.anyone.get('/'));
    const [, script] = /<script[^>]+src="([^"]+)"/.exec(page);
    assert.ok((await server.anyone.get(script)).length > 0);

    const { hunter, booking } = await bookNextMonth(server);
    assert.equal((await hunter.get(`/bookings/${booking.id}`)).status, 'confirmed');
});
