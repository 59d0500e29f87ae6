// Runs as a process of its own for each photo. Decoding 64 megapixels takes hundreds of megabytes, which go back to
// the system when it ends, and a file that crashes or stalls a decoder takes nothing else with it.
import { readFile } from 'node:fs/promises';

import { LIMITS } from '@packstring/rules/limits';
import sharp from 'sharp';

const FULL_EDGE = 1600;
const LIST_EDGE = 640;

sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif', 'Tiff'].map((kind) => `VipsForeignLoad${kind}`) });

const within = (edge) => ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true });

const fromPixels = (pixels, { width, height, channels }) => sharp(pixels, { raw: { width, height, channels } });

/** sharp reads a HEIC's header but not its pixels. heic-decode gives them already upright. */
async function openHeic(bytes) {
    const { default: decode } = await import('heic-decode');
    const { data, width, height } = await decode({ buffer: bytes });
    return fromPixels(data, { width, height, channels: 4 });
}

async function convert(path) {
    const bytes = await readFile(path);
    // An iPhone's picture is made of more tiles than sharp accepts unless `unlimited`.
    const { width, height, compression } = await sharp(bytes, { limitInputPixels: false, unlimited: true }).metadata();
    if (width * height > LIMITS.photoPixels) return { problem: 'too_many_pixels' };

    // Some cameras write files with harmless warnings.
    const picture = compression === 'hevc' ? await openHeic(bytes) : sharp(bytes, { failOn: 'error' }).autoOrient();
    // Going through bare pixels leaves every tag behind.
    const { data, info } = await picture
        .resize(within(FULL_EDGE))
        .flatten({ background: 'white' })
        .toColourspace('srgb')
        .raw()
        .toBuffer({ resolveWithObject: true });
    const encode = (edge) => fromPixels(data, info).resize(within(edge)).jpeg({ quality: 80 }).toBuffer();
    return { list: await encode(LIST_EDGE), full: await encode(FULL_EDGE) };
}

process.once('message', async (path) => {
    const result = await convert(path).catch(() => ({ problem: 'not_a_picture' }));
    process.send(result, () => process.exit());
});
