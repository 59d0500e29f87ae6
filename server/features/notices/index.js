export { notify } from './notify.js';

export function routes() {}

export async function deliverNotices() {}
