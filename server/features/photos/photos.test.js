import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { after, DAY } from '@packstring/rules/durations';
import { LIMITS } from '@packstring/rules/limits';
import { PHOTOS_PER_DAY } from '@packstring/rules/photos';
import sharp from 'sharp';

import { assertRefused, startTestServer, TEST_START } from '../../testing/index.js';
import { photoForm, plainPicture, sidewaysPicture, uploadPhoto } from '../../testing/pictures.js';
import { shareWith } from './index.js';

const server = await startTestServer();
const owner = await server.hunter();
const upload = (bytes, options) => owner.try.post('/photos', photoForm(bytes, options));
const statusOf = async (client, url) => (await client.try.get(url)).status;

async function colourAt(picture, left, top) {
    const [red, , blue] = await sharp(picture).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
    return red > blue ? 'red' : 'blue';
}

const SIDEWAYS = {
    JPEG: sidewaysPicture,
    // `sidewaysPicture()`, encoded by libheif's heif-enc and given the `irot` box by which an iPhone turns a photo.
    HEIC: () => readFile(new URL('../../testing/sideways.heic', import.meta.url)),
};

for (const [format, read] of Object.entries(SIDEWAYS)) {
    test(`every copy of a sideways ${format} with GPS tags is upright and has no metadata`, async () => {
        const original = await read();
        assert.ok(original.includes('Trailcam'));
        const url = await uploadPhoto(owner, original);

        for (const [query, height] of [
            ['', 1600],
            ['?size=list', 640],
        ]) {
            const copy = await owner.get(url + query);
            const { exif, xmp, iptc, icc, orientation, ...facts } = await sharp(copy).metadata();
            assert.deepEqual([facts.format, facts.width, facts.height], ['jpeg', height / 2, height]);
            assert.deepEqual([exif, xmp, iptc, icc, orientation].filter(Boolean), []);
            assert.deepEqual([await colourAt(copy, 10, 10), await colourAt(copy, 10, height - 10)], ['red', 'blue']);
        }
    });
}

test('a transparent PNG lands on white, whatever it is called, and is not enlarged', async () => {
    const clear = sharp({ create: { width: 30, height: 20, channels: 4, background: '#00000000' } });
    const copy = sharp(await owner.get(await uploadPhoto(owner, await clear.png().toBuffer())));
    const { data, info } = await copy.raw().toBuffer({ resolveWithObject: true });
    assert.deepEqual([info.width, info.height, data[0]], [30, 20, 255]);
});

test('what does not decode as a photo is refused with the cause', async () => {
    const whole = await sidewaysPicture();
    const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const bytes of ['A packing list', '', whole.subarray(0, whole.length / 2), drawing]) {
        const error = await assertRefused(upload(bytes), 400, 'invalid_input');
        assert.match(error.fields.photo, /not a picture/);
    }
});

test('a request without the field "photo" says what to send', async () => {
    for (const body of [{ photo: 'x' }, new FormData(), photoForm(await plainPicture(), { field: 'file' })]) {
        const error = await assertRefused(owner.try.post('/photos', body), 400, 'invalid_input');
        assert.match(error.message, /multipart field "photo"/);
    }
});

test('too many bytes or pixels get 413', async () => {
    for (const excess of [1, 1024 * 1024]) {
        const error = await assertRefused(upload(Buffer.alloc(LIMITS.photoBytes + excess)), 413, 'too_large');
        assert.match(error.message, /20 MB/);
    }
    // Only the header claims this size, so the refusal must come before any decoding.
    const huge = await plainPicture();
    const frame = huge.indexOf(Buffer.from([0xff, 0xc0]));
    huge.writeUInt16BE(8001, frame + 5);
    huge.writeUInt16BE(8000, frame + 7);
    assert.match((await assertRefused(upload(huge), 413, 'too_large')).message, /64 megapixels/);
});

test('a photo is private until it is on a profile or sent to someone', async () => {
    const [pro, friend, stranger] = [await server.professional(), await server.hunter(), await server.hunter()];
    const url = await uploadPhoto(pro);
    assert.deepEqual([await statusOf(pro, url), await statusOf(stranger, url)], [200, 404]);

    await pro.patch('/pro/profile', { photos: [url] });
    assert.deepEqual([await statusOf(stranger, url), await statusOf(server.anyone, url)], [200, 401]);

    await shareWith(server.db, url, friend.user.id);
    await pro.patch('/pro/profile', { photos: [] });
    assert.deepEqual([await statusOf(friend, url), await statusOf(stranger, url)], [200, 404]);
});

test("a profile cannot show someone else's photo or an outside address", async () => {
    const pro = await server.professional();
    for (const url of [await uploadPhoto(owner), 'https://example.com/elk.jpg']) {
        await assertRefused(pro.try.patch('/pro/profile', { photos: [url] }), 400, 'invalid_input');
    }
});

test('one person has a daily quota of uploads', async () => {
    const eager = await server.hunter();
    for (let tries = 0; tries < PHOTOS_PER_DAY; tries++) await eager.try.post('/photos', {});
    await assertRefused(eager.try.post('/photos', photoForm(await plainPicture())), 429, 'rate_limited');
    assert.equal((await upload(await plainPicture())).status, 200);
});

test('photos that nothing uses are removed after a week', async () => {
    const pro = await server.professional();
    const urls = await Promise.all([1, 2, 3].map(() => uploadPhoto(pro)));
    const statuses = () => Promise.all(urls.map((url) => statusOf(pro, url)));
    await pro.patch('/pro/profile', { photos: [urls[0]] });
    await shareWith(server.db, urls[1], owner.user.id);

    await server.setClock(after(TEST_START, 7 * DAY - 1));
    assert.deepEqual(await statuses(), [200, 200, 200]);
    await server.setClock(after(TEST_START, 7 * DAY));
    assert.deepEqual(await statuses(), [200, 200, 404]);
});
