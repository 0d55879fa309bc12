// Notifee's own mock, made to remember its triggers and to check them with Notifee's validators.
const mock = require('@notifee/react-native/jest-mock')
const validateNotification = require('@notifee/react-native/dist/validators/validateNotification')
const validateTrigger = require('@notifee/react-native/dist/validators/validateTrigger')

/** The system's own state, which outlives `jest.resetModules` as it outlives the app. */
globalThis.notifeeSystem ??= { triggers: new Map(), authorization: 1, alarm: 1, opened: null }
const system = globalThis.notifeeSystem

const settings = async () => ({
  authorizationStatus: system.authorization,
  android: { alarm: system.alarm },
})

module.exports = {
  ...mock,
  __esModule: true,
  default: {
    ...mock.default,
    getNotificationSettings: settings,
    requestPermission: jest.fn(settings),
    getInitialNotification: async () => system.opened,
    getTriggerNotifications: async () => [...system.triggers.values()],
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      system.triggers.set(notification.id, {
        notification: validateNotification.default(notification),
        trigger: validateTrigger.default(trigger),
      })
    }),
    cancelTriggerNotification: jest.fn(async (id) => void system.triggers.delete(id)),
  },
}
