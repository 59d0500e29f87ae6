export default () => globalThis.standin.stop();
