import NetInfo from '@react-native-community/netinfo'

// Left on, its reachability test calls a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** Reports at once, and at each change, whether the device has a network. */
export function watchNetwork(report: (connected: boolean) => void): void {
  NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false))
}
