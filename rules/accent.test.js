import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { accentPalette, contrastOf } from './accent.js';

test("contrast agrees with WCAG's known ratios", () => {
    assert.equal(contrastOf('#000000', '#FFFFFF'), 21);
    assert.equal(contrastOf('#767676', '#FFFFFF').toFixed(2), '4.54');
});

test('text is readable with any accent', () => {
    const colours = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
    const isReadable = (accent) => {
        const { fill, onFill, ink, tint } = accentPalette(accent);
        return Math.min(contrastOf(fill, onFill), contrastOf(ink, tint), contrastOf(ink, '#FFFFFF')) >= 4.5;
    };
    fc.assert(fc.property(colours, isReadable), { seed: 1, numRuns: 2000, examples: [['#FFFFFF'], ['#777777']] });
});
