// Silhouettes about 100 units tall that stand on y = 0. `ink` is the figure's colour and `glow` that of lamplight.

const shape = (points, fill) =>
    `<polygon points="${points}" fill="${fill}" stroke="${fill}" stroke-width="1.5" stroke-linejoin="round"/>`;
const stroke = (path, ink, width) =>
    `<path d="${path}" fill="none" stroke="${ink}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const placed = (x, y, scale, figure) => `<g transform="translate(${x} ${y}) scale(${scale})">${figure}</g>`;

const legs = (ink, width) =>
    stroke('M-27-44-22-28-29-17-28 0M-29-44-31-28-38-18-39 0M14-42 15-19 14 0M19-42 23-20 24 0', ink, width);

const stag = (ink) =>
    legs(ink, 3.4) +
    shape(
        '-36,-52 -30,-59 -8,-58 10,-62 19,-68 27,-80 34,-81 47,-74 46,-70 36,-70 32,-58 25,-42 18,-31 8,-34 -16,-37 -23,-28 -33,-30',
        ink,
    ) +
    shape('27,-79 19,-84 25,-76', ink);

const elk = (ink) =>
    stag(ink) +
    stroke(
        'M31-81Q24-98 8-104T-12-116M30-84Q38-86 42-93M27-90Q34-93 36-101M18-99Q22-105 21-113M7-104Q8-113 4-121M-4-109-7-121',
        ink,
        2,
    );

const deer = (ink) =>
    placed(
        0,
        0,
        0.88,
        stag(ink) +
            shape('-34,-55 -41,-48 -38,-44', ink) +
            stroke('M31-81Q22-96 35-99T48-96M28-95 26-106M35-99 35-110M42-99 44-107M29-87 34-91', ink, 2),
    );

const hunter = (ink) =>
    `<circle cx="3" cy="-71" r="5" fill="${ink}"/>` +
    stroke('M-1-38-7-19-13-1M1-38 9-21 9-1', ink, 6.5) +
    stroke('M3-60 9-48 18-50', ink, 4.5) +
    stroke('M19-54 23 0M-4-74H13', ink, 1.8) +
    shape('-4,-64 6,-65 6,-38 -5,-36', ink) +
    `<rect x="-17" y="-69" width="14" height="29" rx="5" fill="${ink}"/>`;

const horse = (ink) =>
    legs(ink, 4.2) +
    shape(
        '-37,-50 -30,-59 -8,-56 10,-60 32,-72 34,-79 38,-71 53,-56 49,-51 36,-59 25,-44 18,-32 -14,-34 -23,-28 -34,-32',
        ink,
    ) +
    stroke('M-35-54Q-45-46-44-28', ink, 4);

const mule = (ink) => horse(ink) + `<rect x="-22" y="-72" width="30" height="30" rx="6" fill="${ink}"/>`;

const rider = (ink) =>
    horse(ink) +
    `<circle cx="-3" cy="-88" r="5" fill="${ink}"/>` +
    stroke('M-4-79-5-58', ink, 11) +
    stroke('M-13-91H7M-2-76 10-66 40-60', ink, 2.4) +
    shape('-7,-91 -6,-96 0,-96 1,-91', ink);

const packstring = (ink) =>
    placed(
        0,
        0,
        0.75,
        placed(95, 0, 1, rider(ink)) +
            placed(-10, 0, 0.9, mule(ink)) +
            placed(-110, 0, 0.9, mule(ink)) +
            stroke('M35-48Q55-36 70-56M-65-48Q-52-38-38-50', ink, 1),
    );

const hound = (ink) =>
    placed(-45, 0, 1, hunter(ink)) +
    stroke('M-27-50Q10-22 48-24', ink, 0.9) +
    stroke('M24-24 21-11 16 0M27-22 28-10 26 0M44-20 44 0M46-20 52-2M23-27Q14-30 14-41', ink, 3) +
    shape('21,-27 44,-28 57,-19 66,-7 62,-4 54,-10 52,-6 49,-15 40,-14 24,-18', ink);

const tent = (ink, glow) =>
    shape('-58,0 -56,-22 -28,-54 36,-54 62,-22 64,0', ink) +
    shape('-41,0 -28,-38 -15,0', glow) +
    stroke('M20-50V-70M62-22 84 0M-56-22-76 0M-33-61-28-54-23-61', ink, 2);

const cabin = (ink, glow) =>
    shape('-48,0 -48,-36 -58,-36 -30,-64 22,-64 22,-76 31,-76 31,-64 36,-64 60,-36 50,-36 50,0', ink) +
    shape('-34,-28 -20,-28 -20,-14 -34,-14', glow) +
    shape('22,-28 36,-28 36,-14 22,-14', glow) +
    shape('-5,-28 7,-28 7,-1 -5,-1', glow);

const plane = (ink, glow) =>
    `<g transform="translate(0 -125) rotate(-7)">${
        shape('-66,-4 -70,-28 -60,-27 -50,-10 2,-17 26,-17 36,-8 56,-7 59,0 54,7 10,10', ink) +
        shape('8,-13 24,-13 30,-7 8,-7', glow) +
        stroke('M-6-19H32M-74-7H-52', ink, 4) +
        stroke('M61-17V15M22 8 30 20 36 8M-60-3-62 4', ink, 2)
    }<circle cx="30" cy="23" r="7" fill="${ink}"/></g>`;

const drone = (ink, glow) =>
    `<polygon points="0,-112 -46,0 46,0" fill="${glow}" opacity="0.3"/>` +
    placed(0, 0, 0.5, deer(ink)) +
    stroke('M-34-128H34M-34-128V-136M34-128V-136M-10-122-17-110M10-122 17-110', ink, 3) +
    stroke('M-54-138H-14M14-138H54', ink, 1.8) +
    `<rect x="-14" y="-134" width="28" height="13" rx="5" fill="${ink}"/><circle cy="-116" r="4.5" fill="${ink}"/>`;

const target = (ink, glow) =>
    stroke('M-10-40-24 0M10-40 24 0M4-56-46-70M-40-68-47-76M-40-68-50-65', ink, 3) +
    [30, 23, 17, 11, 5].map((r, ring) => `<circle cy="-56" r="${r}" fill="${ring % 2 ? glow : ink}"/>`).join('');

const party = (ink) => placed(22, 0, 1, hunter(ink)) + placed(-26, 0, 0.94, hunter(ink));

export const FIGURES = { elk, deer, party, packstring, hound, tent, cabin, plane, drone, target };
