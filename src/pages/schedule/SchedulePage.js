import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { indiaDate, SECOND } from '../../../rules/time';
import { useScheduleQuery, useScheduleTimesQuery } from '../../api/schedules';
import { usePolling } from '../../hooks/usePolling';
import { useUser } from '../../hooks/useUser';
import { AppFrame } from '../../widgets/AppFrame';
import { ChoiceBar } from '../../widgets/ChoiceBar';
import { Inline, Stack } from '../../widgets/Layout';
import { Loaded } from '../../widgets/Loaded';
import { PageScroll } from '../../widgets/PageScroll';
import { useIsTablet } from '../../widgets/useIsTablet';
import { useNow } from '../../widgets/useNow';
import { DaySlots } from './DaySlots';
import { HoursCard } from './HoursCard';
import { LeaveCard } from './LeaveCard';

const PARTS = ['slots', 'hours', 'leave'];

/** The schedule that the route names or, as a tab, the doctor's or the lab's own. */
export const SchedulePage = ({ route: { params } }) => {
  const { t } = useTranslation('schedule');
  const user = useUser();
  const now = useNow();
  const isTablet = useIsTablet();
  const [part, setPart] = useState('slots');
  const [picked, setPicked] = useState('');

  const ownerId = params?.ownerId ?? user.doctorId ?? user.partnerId;
  const date = picked > indiaDate(now) ? picked : indiaDate(now);
  const polling = usePolling(30 * SECOND);
  const query = useScheduleQuery(ownerId, polling);
  const times = useScheduleTimesQuery({ ownerId, date }, polling);
  const options = PARTS.map(value => ({ value, label: t(`parts.${value}`) }));

  const draw = schedule => {
    const parts = {
      slots: (
        <DaySlots schedule={schedule} times={times} date={date} now={now} onPick={setPicked} />
      ),
      hours: <HoursCard schedule={schedule} />,
      leave: <LeaveCard schedule={schedule} now={now} />,
    };
    if (!isTablet) return parts[part];
    return (
      <Inline align="flex-start" style={styles.columns}>
        <Stack gap="medium" style={styles.day}>
          {parts.slots}
        </Stack>
        <Stack gap="large" style={styles.week}>
          {parts.hours}
          {parts.leave}
        </Stack>
      </Inline>
    );
  };

  return (
    <AppFrame
      title={params?.name ?? t('title')}
      subtitle={params ? t('title') : query.data?.name}
      toolbar={
        !isTablet && (
          <ChoiceBar label={t('title')} options={options} value={part} onChange={setPart} />
        )
      }
    >
      <PageScroll contentStyle={isTablet && styles.wide}>
        <Loaded query={query}>{draw}</Loaded>
      </PageScroll>
    </AppFrame>
  );
};

const styles = StyleSheet.create({
  wide: { maxWidth: 1280, paddingHorizontal: 20, paddingVertical: 20 },
  columns: { gap: 20 },
  day: { flex: 3, overflow: 'hidden' },
  week: { flex: 2 },
});
