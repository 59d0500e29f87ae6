import { hash } from 'node:crypto';

/** Random choices that are the same for the same seed. */
export function createDice(seed) {
    let rolls = 0;
    const roll = () => hash('sha1', `${seed} ${rolls++}`, 'buffer').readUInt32BE() / 2 ** 32;
    const below = (limit) => Math.floor(roll() * limit);
    return { below, chance: (share) => roll() < share, pick: (choices) => choices[below(choices.length)] };
}
