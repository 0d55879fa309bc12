module.exports = (api) => {
  api.cache(true)
  // Paper's plugin imports each component by itself, so that the rest stay out of the bundle.
  return { presets: ['babel-preset-expo'], plugins: ['react-native-paper/babel'] }
}
