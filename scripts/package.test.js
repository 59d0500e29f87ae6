import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { bookNextMonth, startServe, tempFolder } from '../server/testing/processes.js';
import { ROOT } from './checkout.js';

const npm = (cwd, ...args) =>
    execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

/** PACKAGE_SOURCE checks another source than this checkout's tarball, such as a git URL. */
function install() {
    const project = tempFolder();
    const pack = () => JSON.parse(npm(ROOT, 'pack', '--json', '--pack-destination', project))[0].filename;
    const source = process.env.PACKAGE_SOURCE ?? path.join(project, pack());
    writeFileSync(path.join(project, 'package.json'), '{}');
    npm(project, 'install', '--prefer-offline', '--no-audit', '--no-fund', source);
    return path.join(project, 'node_modules');
}

const modules = install();

test('the package holds no tests and no testing helpers', () => {
    const files = readdirSync(path.join(modules, 'packstring'), { recursive: true });
    const ownFiles = files.filter((file) => !/^node_modules\/(?!@packstring)/.test(file));
    assert.deepEqual(
        ownFiles.filter((file) => /\.test\.js$|\btesting\b/.test(file)),
        [],
    );
});

test('the installed command serves the app and takes a booking', async (t) => {
    const server = await startServe({ cli: path.join(modules, '.bin/packstring'), args: ['--sample-data'] });
    t.after(server.stop);

    const page = String(await server.anyone.get('/'));
    const [, script] = /<script[^>]+src="([^"]+)"/.exec(page);
    assert.ok((await server.anyone.get(script)).length > 0);

    const { hunter, booking } = await bookNextMonth(server);
    assert.equal((await hunter.get(`/bookings/${booking.id}`)).status, 'confirmed');
});
