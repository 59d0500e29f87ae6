import { fork } from 'node:child_process';
import { once } from 'node:events';

import { MINUTE } from '@packstring/rules/durations';
import { notAPicture, tooManyPixels } from '@packstring/rules/photos';
import { Refusal } from '@packstring/rules/refusal';
import pLimit from 'p-limit';

const CONVERTER = new URL('./converter.js', import.meta.url);
const LONGEST_QUEUE = 40;

const inTurn = pLimit(2);

async function runConverter(path) {
    const converter = fork(CONVERTER, {
        serialization: 'advanced',
        execArgv: [],
        stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
        timeout: MINUTE,
        killSignal: 'SIGKILL',
    });
    let result;
    converter.once('message', (message) => (result = message));
    converter.send(path);
    await once(converter, 'close');
    return result;
}

/** Turns the file at `path` into upright JPEGs without metadata, as `{ list, full }`. */
export async function convertPhoto(path) {
    if (inTurn.pendingCount >= LONGEST_QUEUE) {
        throw new Refusal(503, 'unavailable', 'Many photos are being uploaded right now. Try again in a moment.');
    }
    const result = await inTurn(runConverter, path);
    if (!result)
        throw new Refusal(503, 'unavailable', 'This photo could not be processed. Try again, or use a smaller one.');
    if (result.problem) throw result.problem === 'too_many_pixels' ? tooManyPixels() : notAPicture();
    return result;
}
