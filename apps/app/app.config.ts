import type { ExpoConfig } from 'expo/config'

const FONTS = [
  'CormorantGaramond-SemiBold',
  'PlusJakartaSans-Regular',
  'PlusJakartaSans-SemiBold',
  'JetBrainsMono-Medium',
]

export default {
  name: 'Nearby',
  slug: 'nearby',
  scheme: 'nearby',
  version: '0.1.0',
  orientation: 'portrait',
  // The category sets the colour scheme while the app runs.
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-font', { fonts: FONTS.map((name) => `./assets/fonts/${name}.ttf`) }],
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
  ],
} satisfies ExpoConfig
