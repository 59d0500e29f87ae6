export { ownProvider } from './lookup.js';

export function routes() {}
