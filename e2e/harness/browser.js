import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
    const onPath = process.env.PATH.split(path.delimiter).flatMap((dir) => NAMES.map((name) => path.join(dir, name)));
    const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
    if (!found) throw new Error('The browser tests need Chromium. Install it, or set CHROMIUM_PATH.');
    return found;
}

export const launchBrowser = () => chromium.launch({ executablePath: findChromium() });
