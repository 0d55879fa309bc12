// The phone builds' configuration. docs/phone.md lists the settings that it reads.
import type { ExpoConfig } from 'expo/config'
import colors from './assets/brand/colors.json'

const {
  EXPO_PUBLIC_SERVER_URL,
  APP_LINK_DOMAINS,
  IOS_BUNDLE_ID,
  ANDROID_PACKAGE,
  APP_BUILD_NUMBER,
} = process.env
const EXAMPLE_ID = 'com.example.nearby'

function refuse(fault: string): never {
  throw new Error(`${fault}. See docs/phone.md.`)
}

function linkDomains(): string[] {
  const server = EXPO_PUBLIC_SERVER_URL || 'http://localhost'
  if (!/^https?:\/\/[^/]/.test(server))
    refuse('EXPO_PUBLIC_SERVER_URL must start with http:// or https://')
  const { protocol, hostname } = new URL(server)
  // Neither system opens an app for a link without TLS.
  const named = APP_LINK_DOMAINS || (protocol === 'https:' ? hostname : '')
  const domains = named.split(/[\s,]+/).filter(Boolean)
  if (domains.some((domain) => !/^[a-z\d.-]+$/i.test(domain)))
    refuse('APP_LINK_DOMAINS must be host names, such as events.example.com')
  return domains
}

const domains = linkDomains()
const buildNumber = APP_BUILD_NUMBER || '1'
if (!/^[1-9]\d*$/.test(buildNumber)) refuse('APP_BUILD_NUMBER must be a whole number from 1')

const FONTS = [
  'CormorantGaramond-SemiBold',
  'PlusJakartaSans-Regular',
  'PlusJakartaSans-SemiBold',
  'JetBrainsMono-Medium',
]

const REASONS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Nearby uses your position to show how far each event is. It stays on this phone.',
    NSPhotoLibraryUsageDescription:
      'Nearby opens your photos so that you can pick a poster or a logo.',
  },
  it: {
    NSLocationWhenInUseUsageDescription:
      'Nearby usa la tua posizione per mostrare quanto dista ogni evento. Resta su questo telefono.',
    NSPhotoLibraryUsageDescription:
      'Nearby apre le tue foto per farti scegliere una locandina o un logo.',
  },
}

// Libraries ask for these on behalf of features that the app does not use.
const UNUSED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'FOREGROUND_SERVICE',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'ACCESS_NOTIFICATION_POLICY',
]

// Notifee ships its Android core as a local Maven repository. The path starts at android/app.
const NOTIFEE_REPOSITORY = '../../../../node_modules/@notifee/react-native/android/libs'

export default {
  name: 'Nearby',
  slug: 'nearby',
  scheme: 'nearby',
  version: '0.2.0',
  orientation: 'portrait',
  // The category sets the colour scheme while the app runs.
  userInterfaceStyle: 'automatic',
  backgroundColor: colors.ground,
  primaryColor: colors.highlight,
  icon: './assets/brand/icon.png',
  locales: { en: { ios: REASONS.en }, it: { ios: REASONS.it } },
  web: { output: 'single', favicon: './assets/brand/favicon.png' },
  ios: {
    bundleIdentifier: IOS_BUNDLE_ID || EXAMPLE_ID,
    buildNumber,
    associatedDomains: domains.length > 0 ? domains.map((host) => `applinks:${host}`) : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: ANDROID_PACKAGE || EXAMPLE_ID,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/adaptive-icon.png',
      backgroundColor: colors.ground,
    },
    // Keeps the token and the cached favourites out of cloud backups. Transfers between phones
    // ignore it, and follow the rules that expo-secure-store adds.
    allowBackup: false,
    permissions: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: domains.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/e/' },
    })),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-font', { fonts: FONTS.map((name) => `./assets/fonts/${name}.ttf`) }],
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 140, backgroundColor: colors.ground },
    ],
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: REASONS.en.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_REPOSITORY] } }],
    'expo-background-task',
    '@rnmapbox/maps',
  ],
} satisfies ExpoConfig
