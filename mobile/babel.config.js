module.exports = (api) => ({
    presets: ['babel-preset-expo'],
    // Rewrites imports from Paper's barrel to single components.
    plugins: api.env('production') ? ['react-native-paper/babel'] : [],
});
