import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { indiaDate, SECOND } from '../../../rules/time';
import { useAppointmentsInfiniteQuery } from '../../api/appointments';
import { useWaitingPatientsQuery } from '../../api/teleconsults';
import { usePolling } from '../../hooks/usePolling';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useUser } from '../../hooks/useUser';
import { SCREENS } from '../../screenNames';
import { dotted } from '../../utilities/dotted';
import { withCount } from '../../utilities/withCount';
import { AppFrame } from '../../widgets/AppFrame';
import { ChoiceBar } from '../../widgets/ChoiceBar';
import { SplitView } from '../../widgets/SplitView';
import { useNow } from '../../widgets/useNow';
import { AvailableNowSwitch } from './AvailableNowSwitch';
import { NextCall } from './NextCall';
import { VisitPane } from './VisitPane';
import { VisitTable } from './VisitTable';

const PERIODS = ['today', 'upcoming', 'past'];

/** A doctor's day: visits and calls, who is waiting, and the switch for "Consult now". */
export const VisitsPage = ({ navigation }) => {
  const { t } = useTranslation('doctorConsole');
  const user = useUser();
  const now = useNow();
  const [period, setPeriod] = useState(PERIODS[0]);
  const [chosen, setChosen] = useState(null);

  const visits = useAppointmentsInfiniteQuery(
    period === 'today' ? { date: indiaDate(now) } : { when: period },
    usePolling()
  );
  const waiting = useWaitingPatientsQuery(undefined, usePolling(5 * SECOND));
  useRefreshOnReturn(visits);
  useRefreshOnReturn(waiting);
  const counts = visits.data?.pages[0].counts;
  const labelOf = value => withCount(t(`periods.${value}`), counts?.[value] || undefined);
  const isWaiting = ({ id }) => Boolean(waiting.data?.includes(id));

  // Chosen first, so that the visit is open for completing when the call is over.
  const join = known => {
    setChosen(known);
    navigation.navigate(SCREENS.room, { appointmentId: known.id, known });
  };
  const pane = chosen && (
    <VisitPane
      key={chosen.id}
      known={chosen}
      isWaiting={isWaiting(chosen)}
      onJoin={join}
      onClose={() => setChosen(null)}
    />
  );

  return (
    <AppFrame title={t('tab')} subtitle={dotted(t('console'), user.partner?.name)}>
      <SplitView
        detail={pane}
        hint={{ icon: 'person', title: t('hint.title'), text: t('hint.text') }}
      >
        <AvailableNowSwitch now={now} />
        <NextCall now={now} isWaiting={isWaiting} onJoin={join} />
        <ChoiceBar
          label={t('show')}
          options={PERIODS.map(value => ({ value, label: labelOf(value) }))}
          value={period}
          onChange={setPeriod}
        />
        <VisitTable
          query={visits}
          period={period}
          now={now}
          isWaiting={isWaiting}
          selectedId={chosen?.id}
          onSelect={setChosen}
        />
      </SplitView>
    </AppFrame>
  );
};
