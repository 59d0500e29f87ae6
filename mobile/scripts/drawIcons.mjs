import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { projectDir } from './expo.mjs';

const SKY = `
    <linearGradient id="sky" x1="0" y1="0" x2="0.6" y2="1">
        <stop stop-color="#0052C2"/><stop offset="0.55" stop-color="#0072F0"/><stop offset="1" stop-color="#00B2EE"/>
    </linearGradient>`;

const sky = (corner = 0) => `${SKY}<rect width="100" height="100" rx="${corner}" fill="url(#sky)"/>`;

/** Two peaks under the sun, with the switchback that a pack string climbs cut out of them. */
const mark = (scale, sun = '#FFFFFF') => `
    <mask id="trail">
        <rect width="100" height="100" fill="#FFFFFF"/>
        <path d="M34 82 L58 66 L36 56.5 L47 47" fill="none" stroke="#000000" stroke-width="4.6"
            stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
        <circle cx="70" cy="29" r="7.5" fill="${sun}"/>
        <path d="M12 74 L42 24 L59 52 L67 44 L88 74 Z" fill="#FFFFFF" stroke="#FFFFFF" stroke-width="4"
            stroke-linejoin="round" mask="url(#trail)"/>
    </g>`;

const SUN = '#FFD98A';

const PICTURES = {
    // The App Store refuses an icon with an alpha channel.
    icon: { size: 1024, drawing: sky() + mark(0.92, SUN), opaque: true },
    // Android may crop all but the middle 61%.
    'adaptive-foreground': { size: 1024, drawing: mark(0.6, SUN) },
    'adaptive-background': { size: 1024, drawing: sky(), opaque: true },
    splash: { size: 1024, drawing: mark(1, SUN) },
    notification: { size: 96, drawing: mark(1.1) },
    favicon: { size: 96, drawing: sky(22) + mark(1, SUN) },
};

const assets = path.join(projectDir, 'assets');
await mkdir(assets, { recursive: true });
for (const [name, { size, drawing, opaque }] of Object.entries(PICTURES)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
    await sharp(Buffer.from(svg))
        .flatten(Boolean(opaque))
        .png({ compressionLevel: 9 })
        .toFile(path.join(assets, `${name}.png`));
}
