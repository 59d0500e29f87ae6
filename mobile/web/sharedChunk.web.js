// Installs the loader that is wrapped below.
import 'expo';

// Expo gathers all that two on-demand screens share into one chunk, and would load it before the first screen. The
// build turns its script tag into this note, and it is fetched ahead of whichever chunk is asked for first.
const sharedChunk = document.querySelector('meta[name="shared-chunk"]')?.content;
const loadChunk = globalThis.__loadBundleAsync;

// One after the other, because `import()` takes a chunk that has arrived to be ready to run.
if (sharedChunk) globalThis.__loadBundleAsync = (path) => loadChunk(sharedChunk).then(() => loadChunk(path));
