import { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native'
import { Platform } from 'react-native'
import { anEvent, MEMBER } from '@/testing/fake-server'

// The device's storage outlives a restart of the app, which here is `jest.resetModules`.
const mockKeychain = new Map()
const mockStorage = require('@react-native-async-storage/async-storage')
jest.doMock('@react-native-async-storage/async-storage', () => mockStorage)
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  getItemAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => void mockKeychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}))

const system = globalThis.notifeeSystem
const at = (time) => Date.parse(`2027-01-09T${time}+01:00`)
const startingAt = (id, time, changes = {}) =>
  anEvent({ id, startAt: new Date(at(time)).toISOString(), ...changes })
const triggers = () =>
  [...system.triggers].map(([id, { trigger }]) => [id, trigger.timestamp]).sort()

let saved = []

/** Starts the app as the system does for its background task, with no screen. */
function startAt(time) {
  jest.clearAllTimers()
  jest.resetModules()
  jest.setSystemTime(at(time))
  const { fakeServer } = require('@/testing/fake-server')
  const requests = fakeServer(({ url }) => {
    if (saved instanceof Error) throw saved
    return url === '/favourites' ? { events: saved, gone: [] } : MEMBER
  })
  require('./without-screen')
  return {
    requests,
    runTask: require('expo-task-manager').defineTask.mock.calls[0][1],
    notifee: require('@notifee/react-native').default,
    tasks: require('expo-background-task'),
    ...require('./session'),
    ...require('./reminders'),
  }
}

async function signedInAt(time, events) {
  saved = events
  const app = startAt(time)
  await app.restoreSession()
  await app.beginSession({ token: 'signed.token', user: MEMBER })
  await app.runTask()
  return app
}

beforeEach(async () => {
  jest.useFakeTimers()
  Object.assign(system, {
    triggers: new Map(),
    alarm: AndroidNotificationSetting.ENABLED,
    opened: null,
  })
  mockKeychain.clear()
  await mockStorage.clear()
})

test('the token is in the keychain alone, where the background task finds it', async () => {
  await signedInAt('10:00', [])
  expect([...mockKeychain.values()]).toEqual([
    { value: 'signed.token', keychainAccessible: 'after first unlock' },
  ])
  expect(JSON.stringify(await mockStorage.multiGet(await mockStorage.getAllKeys()))).not.toContain(
    'signed.token',
  )

  const app = startAt('11:00')
  expect(await app.runTask()).toBe(app.tasks.BackgroundTaskResult.Success)
  expect(app.requests.map(({ headers }) => headers.Authorization)).toEqual(
    Array(2).fill('Bearer signed.token'),
  )
  expect(app.tasks.registerTaskAsync).toHaveBeenCalled()
})

test.each([
  [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('the trigger is exact only where exact alarms are allowed (%i)', async (alarm, type) => {
  system.alarm = alarm
  await signedInAt('10:00', [startingAt('a', '13:00')])
  expect(system.triggers.get('a').trigger).toMatchObject({
    timestamp: at('12:00'),
    alarmManager: { type },
  })
})

test('reminders do not pile up over a restart, two syncs and a change of time', async () => {
  await signedInAt('10:00', [startingAt('a', '13:00'), startingAt('b', '15:00')])
  expect(triggers()).toEqual([
    ['a', at('12:00')],
    ['b', at('14:00')],
  ])

  const app = startAt('13:30')
  await Promise.all([app.runTask(), app.runTask()])
  expect(app.notifee.createTriggerNotification).toHaveBeenCalledTimes(1)
  saved = [startingAt('a', '13:00'), startingAt('b', '16:00')]
  await app.runTask()
  expect(triggers()).toEqual([['b', at('15:00')]])
})

test('a cancellation reaches the closed app, and an offline start does not undo it', async () => {
  await signedInAt('10:00', [startingAt('a', '21:00'), startingAt('b', '22:00')])
  saved = [startingAt('a', '21:00', { status: 'cancelled' }), startingAt('b', '22:00')]
  await startAt('11:00').runTask()
  expect(triggers()).toEqual([['b', at('21:00')]])

  saved = new Error('Network Error')
  await startAt('12:00').runTask()
  expect(triggers()).toEqual([['b', at('21:00')]])
})

test('the soonest fifty are set, and the rest follow as those pass', async () => {
  const minutes = Array.from({ length: 52 }, (_, n) => String(n).padStart(2, '0'))
  await signedInAt('10:00', minutes.map((minute) => startingAt(minute, `20:${minute}`)).reverse())
  expect(triggers().map(([id]) => id)).toEqual(minutes.slice(0, 50))

  system.triggers.delete('00')
  await startAt('19:00').runTask()
  expect(triggers().map(([id]) => id)).toEqual(minutes.slice(1, 51))
})

test('one that the system refuses holds up no other, and is tried again', async () => {
  const app = await signedInAt('10:00', [])
  app.notifee.createTriggerNotification.mockRejectedValueOnce(new Error('Refused'))
  saved = [startingAt('a', '21:00'), startingAt('b', '22:00')]
  await app.runTask()
  expect(triggers().map(([id]) => id)).toEqual(['b'])
  await app.reconcileReminders()
  expect(triggers().map(([id]) => id)).toEqual(['a', 'b'])
})

test('a title stays text, though Android reads it as HTML', async () => {
  await signedInAt('10:00', [startingAt('a', '21:00', { title: 'R&B <Live>' })])
  expect(system.triggers.get('a').notification).toMatchObject({
    title: Platform.select({ ios: 'R&B <Live>', android: 'R&#38;B &#60;Live&#62;' }),
    body: 'Starts at 21:00 · Club Molo, Rimini',
  })
})

test('signing out clears the token, the favourites, the reminders and the task', async () => {
  const app = await signedInAt('10:00', [startingAt('a', '21:00')])
  await app.endSession()
  await app.reconcileReminders()
  expect([triggers(), [...mockKeychain], await mockStorage.getAllKeys()]).toEqual([[], [], []])
  expect(app.notifee.cancelDisplayedNotifications).toHaveBeenCalled()
  expect(app.tasks.unregisterTaskAsync).toHaveBeenCalled()
})

test('without the token, a start drops the favourites that were left behind', async () => {
  await signedInAt('10:00', [startingAt('a', '21:00')])
  mockKeychain.clear()
  const app = startAt('11:00')
  await app.runTask()
  expect([triggers(), app.requests]).toEqual([[], []])
  expect((await mockStorage.getAllKeys()).join()).not.toContain('favourites')
})

test('the tap that starts the app is kept until a screen can open its event', async () => {
  const detail = { notification: { id: 'a' } }
  if (Platform.OS === 'android') system.opened = detail
  const app = startAt('20:00')
  const [hear] = app.notifee.onForegroundEvent.mock.calls[0]
  if (Platform.OS === 'ios') await hear({ type: EventType.PRESS, detail })
  await hear({ type: EventType.DISMISSED, detail: { notification: { id: 'b' } } })
  expect(app.useReminders.getState().tapped).toBe('a')
})
