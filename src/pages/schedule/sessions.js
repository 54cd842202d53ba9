/** The server keeps hours a weekday at a time. Staff think of one session that repeats on several. */

const keyOf = ({ fromMinute, toMinute, minutes, mode, seats }) =>
  [fromMinute, toMinute, minutes, mode, seats].join();

export const sessionsOf = hours => {
  const sessions = {};
  for (const { weekday, ...session } of hours) {
    const key = keyOf(session);
    sessions[key] = {
      ...session,
      key,
      weekdays: [...(sessions[key]?.weekdays ?? []), weekday].sort(),
    };
  }
  return Object.values(sessions).sort(
    (a, b) => a.weekdays[0] - b.weekdays[0] || a.fromMinute - b.fromMinute
  );
};

export const hoursOf = ({ weekdays, ...session }) =>
  weekdays.map(weekday => ({ ...session, weekday }));

export const withoutSession = (hours, { key }) => hours.filter(each => keyOf(each) !== key);
