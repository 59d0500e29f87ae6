import { skies } from '../constants/theme';

export const WIDTH = 400;
export const HEIGHT = 200;

/** Numbers from 0 to 1, the same ones for the same seed, so that a business keeps its picture. */
function randomFrom(seed) {
    let state = [...seed].reduce((hash, letter) => (hash * 31 + letter.codePointAt(0)) % 2147483647, 7);
    return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function ridge(random, { base, height, peaks }) {
    const points = Array.from({ length: peaks * 2 + 2 }, (_, index) => {
        const x = ((index - 0.5 + (random() - 0.5) * 0.7) * WIDTH) / (peaks * 2 - 1) - 10;
        const rise = index % 2 ? 0.55 + random() * 0.45 : random() * 0.35;
        return `${Math.round(x)} ${Math.round(base - rise * height)}`;
    });
    return `M-80 ${HEIGHT}L${points.join('L')}L${WIDTH + 80} ${HEIGHT}Z`;
}

function fir(x, ground, size) {
    const tier = (top, bottom, spread) =>
        `M${x} ${ground - size * top}l${size * spread} ${size * (top - bottom)}h${-2 * size * spread}Z`;
    return tier(1, 0.55, 0.13) + tier(0.78, 0.27, 0.2) + tier(0.55, -0.1, 0.28);
}

function timber(random) {
    const trees = Array.from({ length: 44 }, (_, index) => fir(index * 9.4 + random() * 6, 188, 12 + random() * 22));
    return `${trees.join('')}M0 186H${WIDTH}V${HEIGHT}H0Z`;
}

/** A dawn sky, a sun, three ridge lines and a stand of timber, as colours and SVG paths. */
export function landscape(seed, palette) {
    const random = randomFrom(seed);
    const { sky, sun, ridges } = skies[palette ?? Math.floor(random() * 997) % skies.length];
    const paths = [
        ridge(random, { base: 146, height: 52, peaks: 5 }),
        ridge(random, { base: 162, height: 40, peaks: 4 }),
        ridge(random, { base: 178, height: 26, peaks: 3 }),
        timber(random),
    ];
    return {
        sky,
        sun: { color: sun, x: 215 + random() * 50, y: 106 },
        layers: paths.map((path, index) => ({ path, color: ridges[index] })),
    };
}
