import { NavigationBar } from 'expo-navigation-bar'
import { setStatusBarStyle } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { Appearance, Platform } from 'react-native'
import type { Palette } from '@/styles/palette'

/** Turns what the system draws: both bars, the keyboard, its pickers and the view behind the app. */
export function paintSystemChrome({ dark, ground }: Palette): void {
  Appearance.setColorScheme(dark ? 'dark' : 'light')
  const content = dark ? 'light' : 'dark'
  setStatusBarStyle(content)
  if (Platform.OS === 'android') NavigationBar.setStyle(content)
  void setBackgroundColorAsync(ground)
}
