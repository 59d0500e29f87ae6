// npm runs this when it packs the product or installs it from git, which need the web build, and also after an
// install inside the checkout, which does not.
import { realpathSync } from 'node:fs';
import path from 'node:path';

import { buildWebIfStale, installIfStale, ROOT } from './checkout.js';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const isPacking = command === 'pack' || command === 'publish';

if (isPacking || path.relative(ROOT, realpathSync(project ?? ROOT)) !== '') {
    installIfStale();
    buildWebIfStale();
}
