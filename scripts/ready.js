// Readies a fresh or outdated checkout: its packages, and with --web the app's web build.
import { buildWebIfStale, installIfStale } from './checkout.js';

installIfStale();
if (process.argv.includes('--web')) buildWebIfStale();
