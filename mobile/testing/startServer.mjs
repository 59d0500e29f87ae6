import { startStandin } from '../../e2e/harness/standin.js';

export default async function startServer() {
    globalThis.standin = await startStandin({ empty: true });
    process.env.STANDIN_URL = globalThis.standin.url;
}
