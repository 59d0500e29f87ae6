import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { build } from 'esbuild';

import { expo, projectDir } from './expo.mjs';

const dist = path.join(projectDir, 'dist');
const page = path.join(dist, 'index.html');

/** See web/sharedChunk.web.js. */
async function deferSharedChunk() {
    const html = await readFile(page, 'utf8');
    await writeFile(
        page,
        html.replace(/<script src="([^"]*__common-[^"]*)" defer><\/script>/, '<meta name="shared-chunk" content="$1">'),
    );
}

async function filesOfTheApp() {
    const names = await readdir(dist, { recursive: true });
    return names
        .filter((name) => /\.(html|js|css|ttf|png|ico)$/.test(name))
        .map((name) => name.replaceAll(path.sep, '/'));
}

async function buildServiceWorker(files) {
    const revision = createHash('sha256')
        .update(await readFile(page))
        .digest('hex');
    const entries = files.map((name) => ({ url: `/${name}`, revision: /[0-9a-f]{32}/.test(name) ? null : revision }));
    await build({
        entryPoints: [path.join(projectDir, 'web/serviceWorker.js')],
        outfile: path.join(dist, 'sw.js'),
        bundle: true,
        minify: true,
        define: { APP_FILES: JSON.stringify(entries) },
    });
}

/** The server sends these siblings as they are. */
async function compress(name) {
    const file = path.join(dist, name);
    const bytes = await readFile(file);
    const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 };
    await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
    await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
}

expo('export', '--platform', 'web', '--output-dir', 'dist');
await deferSharedChunk();
const files = await filesOfTheApp();
await buildServiceWorker(files);
await Promise.all(files.filter((name) => /\.(js|css|ttf)$/.test(name)).map(compress));
