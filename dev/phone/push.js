import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';

const register = async () => {
  const { authorizationStatus } = await notifee.requestPermission();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
};

const schedule = async (appointmentId, sendAt, { title, body }) => {
  const timestamp = new Date(sendAt).getTime();
  const channelId = await notifee.createChannel({
    id: 'reminders',
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
  });

  return notifee.createTriggerNotification(
    {
      // Scheduling the same reminder again replaces it.
      id: `${appointmentId}@${timestamp}`,
      title,
      body,
      android: { channelId, smallIcon: 'ic_launcher_foreground', pressAction: { id: 'default' } },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An exact alarm needs a permission of its own, and is dropped silently without it.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    }
  );
};

/** Reminders as local notifications. Notifee rejects a time that has passed. */
export const push = {
  register: () => register().catch(() => false),
  schedule: (...reminder) => schedule(...reminder).catch(() => null),
  cancel: id => notifee.cancelTriggerNotification(id).catch(() => {}),
};
