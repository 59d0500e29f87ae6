import { randomInt } from 'node:crypto';

import { after, DAY, MINUTE } from '@packstring/rules/durations';
import { Refusal, tooFast } from '@packstring/rules/refusal';

const CODE_MINUTES = 10;
const WRONG_TRIES_TO_LOCK = 5;
const LOCK_MINUTES = 15;

const WRONG_CODE = 'That code is wrong or has expired.';

async function deliverCode({ mail, log }, email, code) {
    if (!mail) return console.log(`Sign-in code for ${email}: ${code}`);
    try {
        await mail.send({
            to: email,
            subject: 'Your Packstring sign-in code',
            text: `Your code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
        });
    } catch (error) {
        log.error({ code: error.code, responseCode: error.responseCode }, 'sign-in mail not sent');
        if (error.code === 'EENVELOPE' && error.command === 'RCPT TO') {
            const message = 'Mail cannot be delivered to this address. Check its spelling.';
            throw new Refusal(400, 'undeliverable', message, { fields: { email: message } });
        }
        throw new Refusal(503, 'mail_unavailable', 'The code could not be sent. Try again in a moment.');
    }
}

export async function sendCode(ctx, email) {
    const { db, clock, sessions } = ctx;
    // From 1, so that the stand-in's 000000 is never right here.
    const code = String(randomInt(1, 1_000_000)).padStart(6, '0');
    const now = clock.now();
    await db.rows(
        `INSERT INTO sign_in_codes (address_hash, code_hash, expires_at, touched_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (address_hash) DO UPDATE SET code_hash = $2, expires_at = $3, touched_at = $4`,
        [sessions.keyedHash(email), sessions.keyedHash(`${email} ${code}`), after(now, CODE_MINUTES * MINUTE), now],
    );
    await deliverCode(ctx, email, code);
}

/** Uses the code up, or throws. Guesses take turns on the address's row, so a burst gets no extra tries. */
export async function redeemCode({ db, clock, sessions, standin }, { email, code }) {
    const addressHash = sessions.keyedHash(email);
    const now = clock.now();

    const isRight = await db.transaction(async (tx) => {
        const { codeHash, expiresAt, wrongTries, lockedUntil } = await tx.row(
            `INSERT INTO sign_in_codes (address_hash, touched_at) VALUES ($1, $2)
             ON CONFLICT (address_hash) DO UPDATE SET touched_at = $2 RETURNING *`,
            [addressHash, now],
        );
        if (lockedUntil > now) {
            const minutes = Math.ceil((lockedUntil - now) / MINUTE);
            throw tooFast('locked', `Too many wrong codes. Try again in ${minutes} min.`, lockedUntil);
        }
        if (code === standin?.code || (expiresAt > now && codeHash === sessions.keyedHash(`${email} ${code}`))) {
            await tx.rows('DELETE FROM sign_in_codes WHERE address_hash = $1', [addressHash]);
            return true;
        }
        const locks = wrongTries + 1 >= WRONG_TRIES_TO_LOCK;
        await tx.rows('UPDATE sign_in_codes SET wrong_tries = $2, locked_until = $3 WHERE address_hash = $1', [
            addressHash,
            locks ? 0 : wrongTries + 1,
            locks ? after(now, LOCK_MINUTES * MINUTE) : null,
        ]);
        return false;
    });
    if (!isRight) throw new Refusal(400, 'wrong_code', WRONG_CODE, { fields: { code: WRONG_CODE } });
}

export async function forgetOldCodes({ db }, now) {
    await db.rows('DELETE FROM sign_in_codes WHERE touched_at < $1', [after(now, -DAY)]);
}
