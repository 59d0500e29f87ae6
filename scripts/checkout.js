// This runs before anything is installed, so it imports only Node's own modules.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.join(import.meta.dirname, '..');

const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android)$/;

/** Every source file under a folder of the checkout. */
export function filesUnder(folder) {
    return readdirSync(folder, { withFileTypes: true })
        .filter(({ name }) => !NOT_SOURCE.test(name))
        .flatMap((entry) =>
            entry.isDirectory() ? filesUnder(path.join(folder, entry.name)) : path.join(folder, entry.name),
        );
}

// Output goes to stderr, which leaves stdout to the server's address or to the name of the tarball.
function npm(...args) {
    const { status } = spawnSync('npm', [...args, '--global=false'], { cwd: ROOT, stdio: ['ignore', 2, 2] });
    if (status !== 0) process.exit(status ?? 1);
}

function packagesIn(lockFile) {
    const file = path.join(ROOT, lockFile);
    return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};
}

export function installIfStale() {
    const installed = packagesIn('node_modules/.package-lock.json');
    const isLacking = ([name, { version, optional }]) =>
        name.includes('node_modules/') && !optional && (!installed[name] || installed[name].version !== version);
    if (Object.entries(packagesIn('package-lock.json')).some(isLacking)) {
        console.error('Installing packages…');
        npm('ci', '--include=dev', '--no-audit', '--no-fund');
    }
}

export function buildWebIfStale() {
    const changedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;
    const builtAt = changedAt(path.join(ROOT, 'mobile/dist/index.html'));
    const sources = ['mobile', 'rules'].flatMap((folder) => filesUnder(path.join(ROOT, folder)));
    const inputs = [path.join(ROOT, 'package-lock.json'), ...sources.filter((file) => !file.endsWith('.test.js'))];
    if (inputs.some((file) => changedAt(file) > builtAt)) {
        console.error('Building the web app…');
        npm('run', 'build:web', '-w', 'mobile');
    }
}
