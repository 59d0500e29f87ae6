// Expo's preset replaces these with versions that need a phone. nativeModules.js puts them back.
globalThis.nodeGlobals = { fetch, FormData, URL, URLSearchParams, TextDecoder };
