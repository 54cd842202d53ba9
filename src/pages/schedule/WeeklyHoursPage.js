import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DAYS_AHEAD } from '../../../rules/schedules';
import { useScheduleQuery, useSetHoursMutation } from '../../api/schedules';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { DiscardSheet } from '../../widgets/DiscardSheet';
import { Loaded } from '../../widgets/Loaded';
import { Note } from '../../widgets/Note';
import { PageScroll } from '../../widgets/PageScroll';
import { ProblemCard } from '../../widgets/ProblemCard';
import { useToast } from '../../widgets/Toast';
import { InTheWaySheet } from './InTheWaySheet';
import { withoutSession } from './sessions';
import { SessionsCard } from './SessionsCard';
import { SessionSheet } from './SessionSheet';
import { useScheduleChange } from './useScheduleChange';

/** Edits a draft of the whole week, so that splitting a session strands no booking half-way. */
export const WeeklyHoursPage = ({
  route: {
    params: { ownerId },
  },
}) => {
  const { t } = useTranslation('schedule', { keyPrefix: 'hours' });
  const toast = useToast();
  const query = useScheduleQuery(ownerId);
  const [draft, setDraft] = useState(null);
  const [session, setSession] = useState(null);
  const guard = useLeaveGuard(draft !== null);
  const { save, problem, inTheWay } = useScheduleChange(useSetHoursMutation(), () => {
    toast(t('saved'));
    guard.leave();
  });

  const footer = draft && (
    <>
      <ProblemCard problem={problem} />
      <Button kind="filled" label={t('save')} onPress={() => save({ ownerId, hours: draft })} />
    </>
  );

  return (
    <AppFrame title={t('title')} footer={footer}>
      <PageScroll>
        <Loaded query={query}>
          {({ name, modes, hours }) => (
            <>
              <SessionsCard title={name} hours={draft ?? hours} onSelect={setSession} />
              <Button icon="add" label={t('add')} onPress={() => setSession({})} />
              <Note text={t('how', { days: DAYS_AHEAD })} />
              {session && (
                <SessionSheet
                  session={session}
                  modes={modes}
                  otherHours={withoutSession(draft ?? hours, session)}
                  onChange={setDraft}
                  onClose={() => setSession(null)}
                />
              )}
            </>
          )}
        </Loaded>
      </PageScroll>
      {inTheWay && <InTheWaySheet ownerType={query.data.ownerType} {...inTheWay} />}
      <DiscardSheet guard={guard} />
    </AppFrame>
  );
};
