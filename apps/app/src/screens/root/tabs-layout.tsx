import { Tabs } from 'expo-router/js-tabs'
import { TabBar } from './tab-bar'

export const TabsLayout = () => (
  <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
)
