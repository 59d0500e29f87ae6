import assert from 'node:assert/strict';
import { test } from 'node:test';

import { workedExample } from './services.js';

const BRONZE = { flatFeeCents: 500, percentBps: 500 };

test('the worked example prices a typical booking of each unit', () => {
    const cases = [
        [{ priceUnit: 'flat', priceCents: 400_00 }, [1, 400_00, 375_00]],
        [{ priceUnit: 'day', priceCents: 600_00, maxPartySize: 1 }, [3, 1800_00, 1705_00]],
        [{ priceUnit: 'person', priceCents: 6500_00 }, [2, 13000_00, 12345_00]],
        [{ priceUnit: 'person', priceCents: 6500_00, maxPartySize: 1 }, [1, 6500_00, 6170_00]],
        [{ priceUnit: 'item', priceCents: 3_00 }, [4, 12_00, 6_40]],
    ];
    for (const [service, expected] of cases) {
        const { count, subtotalCents, netCents } = workedExample(service, BRONZE);
        assert.deepEqual([count, subtotalCents, netCents], expected);
    }
});
