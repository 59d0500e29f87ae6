import { expo } from './expo.mjs';

// Hermes ships no bytecode compiler for Linux on Arm, and bundling is what finds an import that only the web accepts.
expo('export', '--platform', 'ios', '--platform', 'android', '--no-bytecode', '--output-dir', '.expo/phones');
