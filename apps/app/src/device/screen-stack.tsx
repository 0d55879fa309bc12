import { Stack } from 'expo-router'

export const ScreenStack = () => <Stack screenOptions={{ headerShown: false }} />
