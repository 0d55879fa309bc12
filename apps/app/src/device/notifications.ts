// The only file that knows Notifee.
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  type Event as NotifeeEvent,
  TriggerType,
} from '@notifee/react-native'
import { t } from 'i18next'
import { Linking, Platform } from 'react-native'
import type { Notifications } from './reminder-scheduler'

const CHANNEL = 'reminders'

/** On Android, Notifee reads a title and a body as HTML. */
const literal = (text: string) =>
  Platform.OS === 'android' ? text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`) : text

export const notifications: Notifications = {
  outlastTheApp: true,

  async schedule(id, fireAt, title, body) {
    await notifee.createChannel({
      id: CHANNEL,
      name: t('favourites.channel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    })
    // Without the permission, which Android 14 withholds by default, an exact alarm is never set.
    const { android } = await notifee.getNotificationSettings()
    const type =
      android.alarm === AndroidNotificationSetting.ENABLED
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE
    await notifee.createTriggerNotification(
      {
        id,
        title: literal(title),
        body: literal(body),
        data: { reminder: JSON.stringify({ id, fireAt, title, body }) },
        android: { channelId: CHANNEL, pressAction: { id: 'default' } },
        ios: { sound: 'default' },
      },
      { type: TriggerType.TIMESTAMP, timestamp: fireAt, alarmManager: { type } },
    )
  },

  cancel: (id) => notifee.cancelTriggerNotification(id),

  pending: async () =>
    (await notifee.getTriggerNotifications()).map(({ notification }) =>
      JSON.parse(String(notification.data?.reminder)),
    ),

  async access() {
    const { authorizationStatus } = await notifee.getNotificationSettings()
    const allowed = authorizationStatus >= AuthorizationStatus.AUTHORIZED
    return allowed && !(await notifee.isChannelBlocked(CHANNEL)) ? 'on' : 'askable'
  },

  ask: async () => void (await notifee.requestPermission()),

  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

  dismissShown: () => notifee.cancelDisplayedNotifications(),

  onTap(handler) {
    const hear = async ({ type, detail }: NotifeeEvent) => {
      if (type === EventType.PRESS && detail.notification?.id) handler(detail.notification.id)
    }
    notifee.onForegroundEvent(hear)
    notifee.onBackgroundEvent(hear)
    // iOS reports the tap that started the app as an ordinary event.
    if (Platform.OS === 'android')
      void notifee
        .getInitialNotification()
        .then((detail) => detail && hear({ type: EventType.PRESS, detail }))
  },
}
