import { hash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir, realpath, rm, symlink } from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { SetupError } from '../config.js';

const ATTEMPTS = 4;

const uniqueName = () => randomBytes(6).toString('hex');

async function listenAt(address) {
    const server = net.createServer((socket) => socket.destroy()).unref();
    await once(server.listen(address), 'listening');
    return server;
}

function isAnswered(address) {
    return new Promise((resolve) => {
        const socket = net.connect(address, () => {
            socket.destroy();
            resolve(true);
        });
        socket.on('error', ({ code }) => resolve(code !== 'ECONNREFUSED' && code !== 'ENOENT'));
    });
}

// A claim stands before the others are looked at, so of two processes that claim together at most one wins.
async function claimBySocket(folder) {
    // A socket's address may be only about 100 bytes long.
    const shortcut = `/tmp/packstring-${uniqueName()}`;
    await symlink(folder, shortcut);
    try {
        const own = `lock-${uniqueName()}`;
        const server = await listenAt(path.join(shortcut, own));
        const release = () => rm(path.join(folder, own), { force: true }).finally(() => server.close());
        const others = (await readdir(folder)).filter((name) => /^lock-[0-9a-f]{12}$/.test(name) && name !== own);
        const answers = await Promise.all(others.map((name) => isAnswered(path.join(shortcut, name))));
        if (answers.includes(true)) return await release().then(() => null);
        for (const name of others) await rm(path.join(folder, name), { force: true });
        return release;
    } finally {
        await rm(shortcut);
    }
}

// Windows lets only one process listen on a pipe's name.
const claimByPipe = (folder) =>
    listenAt(`\\\\.\\pipe\\packstring-${hash('sha256', folder)}`).then(
        (server) => () => server.close(),
        () => null,
    );

/**
 * Makes this process the folder's only user, and gives the function that lets go. The lock is a listening socket,
 * which the kernel closes exactly when its owner dies. Unlike a process id or a time stamp, that stays true through
 * pauses, reboots and containers that share the folder.
 */
export async function lockFolder(folder) {
    const claim = process.platform === 'win32' ? claimByPipe : claimBySocket;
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
        const release = await claim(await realpath(folder));
        if (release) return release;
        await sleep(Math.random() * 200);
    }
    throw new SetupError(`The database in ${folder} is in use by another packstring process. Stop that server first.`);
}
