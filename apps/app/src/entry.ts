import { startUp } from './data/start-up'
import './data/without-screen'
import { isInForeground } from './device/foreground'

// The device answers while the router's code is still loading. A start for the background
// task alone must not read the position.
if (isInForeground()) void startUp()
require('expo-router/entry')
