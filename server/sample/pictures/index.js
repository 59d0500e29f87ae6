import sharp from 'sharp';

import { drawLogo, drawScene } from './scene.js';

const render = (svg) => sharp(Buffer.from(svg)).jpeg({ quality: 82 }).toBuffer();

async function inBothSizes(draw, subject, listWidth, fullWidth) {
    const [list, full] = await Promise.all([render(draw(subject, listWidth)), render(draw(subject, fullWidth))]);
    return { list, full };
}

export const sceneOf = (subject) => inBothSizes(drawScene, subject, 639, 1080);
export const logoOf = (subject) => inBothSizes(drawLogo, subject, 256, 512);
