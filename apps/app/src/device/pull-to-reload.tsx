export { RefreshControl as PullToReload } from 'react-native'
