module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    // Imports each of Paper's components by itself, so that the rest stay out of the bundle.
    'react-native-paper/babel',
    // Jest runs CommonJS, where there is no `import()`.
    ...(api.env('test') ? ['dynamic-import-node'] : []),
  ],
})
