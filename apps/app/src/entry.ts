import { startUp } from './data/start-up'

// The device answers while the router's code is still loading.
void startUp()
require('expo-router/entry')
