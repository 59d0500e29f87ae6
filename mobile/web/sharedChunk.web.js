// Expo gathers all that two on-demand screens share into one chunk, and would load it before the first screen. The
// build turns its script tag into this note, and it is fetched along with whichever chunk is asked for first.
const sharedChunk = document.querySelector('meta[name="shared-chunk"]')?.content;
const loadChunk = globalThis.__loadBundleAsync;

if (sharedChunk) globalThis.__loadBundleAsync = (path) => Promise.all([loadChunk(sharedChunk), loadChunk(path)]);
