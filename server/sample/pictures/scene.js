import { hash } from 'node:crypto';

import { FIGURES } from './figures.js';

const WIDTH = 450;
const HEIGHT = 300;
const TOP = 24;
const BOTTOM = TOP + HEIGHT;
const GROUND = 236;

const LIGHTS = [
    { sky: ['#2F5FA8', '#8DB4DC', '#FFDDB0'], far: '#93A7CB', ink: '#14233B' },
    { sky: ['#46407F', '#D9808A', '#FFCF8F'], far: '#B98A9E', ink: '#211A35' },
    { sky: ['#1C7A94', '#8CCBC8', '#F6F3CF'], far: '#9CC7BC', ink: '#0F2F33' },
    { sky: ['#B5533C', '#F09A55', '#FFE7A3'], far: '#E0A176', ink: '#2E1A1C' },
    { sky: ['#3D86D1', '#A6D1F2', '#F1F7F4'], far: '#A9C4D8', ink: '#17301F' },
];
const GLOW = '#FFD98A';

const fir = (x, y, size) =>
    [0, 1, 2, 3]
        .map(
            (tier) =>
                `M${x} ${y - size + tier * size * 0.2}l${size * (0.08 + tier * 0.045)} ${size * 0.4}H${x - size * (0.08 + tier * 0.045)}Z`,
        )
        .join('');
const oak = (x, y, size) =>
    `M${x - 1} ${y}v${-size / 2}h2V${y}Z` +
    [
        [-0.2, 0.5],
        [0.2, 0.52],
        [0, 0.72],
    ]
        .map(([dx, up]) => `M${x + dx * size} ${y - up * size + size * 0.26}a${size * 0.27} ${size * 0.26} 0 1 1 .1 0Z`)
        .join('');
const acacia = (x, y, size) =>
    `M${x - 1} ${y}l${-size * 0.15} ${-size * 0.6}h2L${x} ${y - size * 0.3}l${size * 0.15} ${-size * 0.3}h2L${x + 1} ${y}Z` +
    `M${x - size * 0.55} ${y - size * 0.58}q${size * 0.55} ${-size * 0.42} ${size * 1.1} 0Z`;

const TERRAINS = {
    peaks: { relief: 105, roughness: 0.58, tree: fir, trees: 46 },
    timber: { relief: 55, roughness: 0.42, tree: fir, trees: 90 },
    farmland: { relief: 26, roughness: 0.35, tree: oak, trees: 22 },
    desert: { relief: 70, roughness: 0.5, tree: oak, trees: 5 },
    savanna: { relief: 30, roughness: 0.45, tree: acacia, trees: 7 },
};

/** The same seed always draws the same picture. */
function randomFrom(seed) {
    let draws = 0;
    return () => hash('sha1', `${seed} ${draws++}`, 'buffer').readUInt32BE() / 2 ** 32;
}

function mix(from, to, share) {
    const channels = (color) => Buffer.from(color.slice(1), 'hex');
    return `rgb(${channels(from)
        .map((level, at) => level + (channels(to)[at] - level) * share)
        .join()})`;
}

/** Heights of a ridge line, by displacing midpoints less and less. */
function ridgeHeights(random, relief, roughness) {
    let heights = Array.from({ length: 5 }, () => random() * relief);
    for (let spread = relief * 0.5; heights.length < 60; spread *= roughness) {
        heights = heights.flatMap((height, at, all) =>
            at === 0 ? [height] : [(all[at - 1] + height) / 2 + (random() - 0.5) * spread, height],
        );
    }
    return heights;
}

function ridge(random, terrain, light, depth) {
    const base = 178 + depth * 17;
    const heights = ridgeHeights(random, terrain.relief / (1 + depth * 0.9), terrain.roughness);
    const points = heights.map((height, at) => [(at * WIDTH) / (heights.length - 1), base - height]);
    const trees = Array.from({ length: depth === 2 ? terrain.trees : 0 }, () => {
        const [x, y] = points[Math.floor(random() * points.length)];
        return `<path d="${terrain.tree(x + random() * 6, y + 4, 11 + random() * 12)}"/>`;
    });
    const outline = `<path d="M0 ${BOTTOM}L${points.join('L')}V${BOTTOM}Z"/>${trees.join('')}`;
    return `<g fill="${mix(light.far, light.ink, 0.06 + depth * 0.16)}">${outline}</g>`;
}

function foreground(random, terrain, light, figure) {
    const x = 170 + random() * 110;
    const framing = [18 + random() * 25, 62, 400 + random() * 30].map(
        (at) => `<path d="${terrain.tree(at, GROUND + 16, 55 + random() * 55)}"/>`,
    );
    return `<g fill="${light.ink}">${terrain.trees > 5 ? framing.join('') : ''}
        <path d="M0 ${GROUND + 14}Q${x - 150} ${GROUND - 2} ${x} ${GROUND - 1}T${WIDTH} ${GROUND + 12}V${BOTTOM}H0Z"/></g>
        <g transform="translate(${x} ${GROUND + 1}) scale(${random() < 0.5 ? -0.9 : 0.9} 0.9)">${FIGURES[figure](light.ink, GLOW)}</g>`;
}

/** An SVG of `figure` standing in `terrain`, `width` pixels wide. */
export function drawScene({ seed, terrain: terrainName, figure }, width) {
    const random = randomFrom(seed);
    const terrain = TERRAINS[terrainName];
    const light = LIGHTS[Math.floor(random() * LIGHTS.length)];
    const sun = `cx="${70 + random() * 310}" cy="${85 + random() * 45}" fill="#FFF8E1"`;
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${(width * HEIGHT) / WIDTH}" viewBox="0 ${TOP} ${WIDTH} ${HEIGHT}">
        <linearGradient id="sky" x2="0" y2="0.55">${light.sky.map((color, at) => `<stop offset="${at / 2}" stop-color="${color}"/>`).join('')}</linearGradient>
        <rect y="${TOP}" width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>
        <circle ${sun} r="34" opacity="0.22"/><circle ${sun} r="19"/>
        ${[0, 1, 2].map((depth) => ridge(random, terrain, light, depth)).join('')}
        ${foreground(random, terrain, light, figure)}
    </svg>`;
}

/** An SVG badge of `figure` on a disc of `color`. */
export const drawLogo = ({ figure, color }, width) =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width}" viewBox="-100 -155 200 200">
        <rect x="-100" y="-155" width="200" height="200" fill="${color}"/>
        <circle cy="-55" r="86" fill="none" stroke="#FFF8E1" stroke-width="3"/>
        <g transform="translate(0 -8) scale(0.85)">${FIGURES[figure]('#FFF8E1', color)}</g>
    </svg>`;
