// Reads the native projects that prebuild writes. Nothing here compiles them.
import { afterAll, expect, test } from 'bun:test'
import { cpSync, existsSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { join } from 'node:path'
import plist from '@expo/plist'
import { dependencies } from '../../apps/app/package.json'
import { PALETTES } from '../../apps/app/src/styles/palette'
import { APP, expo, ROOT } from './expo'

// Prebuild edits package.json, so it runs on a copy, as deep in the checkout as the app is.
const copy = join(ROOT, 'reports/prebuild')
const removeCopy = () => rmSync(copy, { recursive: true, force: true })
removeCopy()
afterAll(removeCopy)
for (const name of ['app.config.ts', 'package.json', 'assets'])
  cpSync(join(APP, name), join(copy, name), { recursive: true })
if (existsSync(join(APP, 'node_modules')))
  symlinkSync(join(APP, 'node_modules'), join(copy, 'node_modules'), 'junction')

const SETTINGS = {
  EXPO_PUBLIC_SERVER_URL: 'https://events.example.com',
  APP_LINK_DOMAINS: '',
  IOS_BUNDLE_ID: 'it.example.ios',
  ANDROID_PACKAGE: 'it.example.droid',
  APP_BUILD_NUMBER: '7',
}
await expo(copy, ['prebuild', '--no-install'], SETTINGS)

const read = (path) => readFileSync(join(copy, path), 'utf8')
const readPlist = (path) => (plist.default ?? plist).parse(read(path))
const info = readPlist('ios/Nearby/Info.plist')
const manifest = read('android/app/src/main/AndroidManifest.xml')

const permissionsIn = (xml, removed = false) =>
  [...xml.matchAll(/<uses-permission[^>]*?android:name="(?:android\.permission\.)?([^"]+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name)

test('the identifiers and the build number come from the settings', () => {
  expect(read('ios/Nearby.xcodeproj/project.pbxproj')).toMatch(
    /BUNDLE_IDENTIFIER = "?it\.example\.ios/,
  )
  expect(info.CFBundleVersion).toBe('7')
  expect(read('android/app/build.gradle')).toMatch(
    /applicationId 'it\.example\.droid'[^}]*versionCode 7/,
  )
})

test("event links on the server's domain open the app, and iOS has no other entitlement", () => {
  expect({ ...readPlist('ios/Nearby/Nearby.entitlements') }).toEqual({
    'com.apple.developer.associated-domains': ['applinks:events.example.com'],
  })
  const filter = manifest.match(
    /<intent-filter android:autoVerify="true"[\s\S]*?<\/intent-filter>/,
  )[0]
  for (const part of [
    'scheme="https"',
    'host="events.example.com"',
    'pathPrefix="/e/"',
    'BROWSABLE',
  ])
    expect(filter).toContain(part)
})

test('iOS asks only for the position in use and for photos, in both languages', () => {
  const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'))
  expect(asked.sort()).toEqual([
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])
  expect(info.UIBackgroundModes.sort()).toEqual(['fetch', 'processing'])
  const italian = read('ios/Nearby/Supporting/it.lproj/InfoPlist.strings')
  for (const key of asked) {
    expect(italian).toContain(key)
    expect(italian).not.toContain(info[key])
  }
})

test("Android asks only for what the app uses, counting the libraries' own manifests", () => {
  const ofLibraries = Object.keys(dependencies)
    .flatMap((name) =>
      [APP, ROOT].map((base) =>
        join(base, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
      ),
    )
    .filter((path) => existsSync(path))
    .flatMap((path) => permissionsIn(readFileSync(path, 'utf8')))
  const asked = new Set([...permissionsIn(manifest), ...ofLibraries])
  expect([...asked.difference(new Set(permissionsIn(manifest, true)))].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ])
})

test('Android backups and transfers leave the token behind', () => {
  expect(manifest).toContain('android:allowBackup="false"')
  expect(manifest).toContain('dataExtractionRules="@xml/secure_store_data_extraction_rules"')
})

test("Gradle is pointed at Notifee's library", () => {
  const [{ url }] = JSON.parse(read('android/gradle.properties').match(/extraMavenRepos=(.*)/)[1])
  expect(existsSync(join(copy, 'android/app', url, 'app/notifee/core'))).toBe(true)
})

test('the splash has the Nightlife ground, whatever the phone is set to', () => {
  const { ground } = PALETTES.nightlife
  expect(read('android/app/src/main/res/values/colors.xml')).toContain(
    `"splashscreen_background">${ground}<`,
  )
  const [only, ...others] = JSON.parse(
    read('ios/Nearby/Images.xcassets/SplashScreenBackground.colorset/Contents.json'),
  ).colors
  const { red, green, blue } = only.color.components
  expect(
    `#${Buffer.from([red, green, blue].map((part) => Math.round(part * 255))).toString('hex')}`,
  ).toBe(ground)
  expect(others).toEqual([])
})

test('a mistyped setting stops the build with its name', async () => {
  const config = expo(copy, ['config'], { ...SETTINGS, APP_LINK_DOMAINS: 'https://example.com/' })
  await expect(config).rejects.toThrow('APP_LINK_DOMAINS must be host names')
})
