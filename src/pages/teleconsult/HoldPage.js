import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND } from '../../../rules/time';
import { useHoldQuery } from '../../api/teleconsults';
import { useOpenOverTabs } from '../../hooks/useOpenOverTabs';
import { usePolling } from '../../hooks/usePolling';
import { SCREENS } from '../../screenNames';
import { withKnown } from '../../utilities/withKnown';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { QueryProblem } from '../../widgets/Loaded';
import { PageScroll } from '../../widgets/PageScroll';
import { RefundProgress } from '../../widgets/RefundProgress';
import { AwaitedPayment } from './AwaitedPayment';

/** Follows the hold that it is given as `known`, and makes way for the appointment once it is paid. */
export const HoldPage = ({ route }) => {
  const { t } = useTranslation('teleconsult', { keyPrefix: 'hold' });
  const openOverTabs = useOpenOverTabs();
  const { known } = route.params;
  const query = withKnown(useHoldQuery(known.id, usePolling(3 * SECOND)), known);
  const hold = query.data;
  const { status, appointmentId, memberId, paymentId, refunds } = hold;
  const cause = paymentId ? 'late' : 'unpaid';

  useEffect(() => {
    if (appointmentId) openOverTabs(SCREENS.appointment, { appointmentId });
  }, [openOverTabs, appointmentId]);

  return (
    <AppFrame title={t('title')}>
      <PageScroll>
        <QueryProblem query={query} />
        {status === 'held' && <AwaitedPayment hold={hold} />}
        {status === 'released' && (
          <EmptyState
            icon="clock"
            tone="neutral"
            title={t(`${cause}.title`)}
            text={t(`${cause}.text`)}
          >
            <RefundProgress refunds={refunds} />
            <Button
              kind="filled"
              label={t('bookAgain')}
              onPress={() => openOverTabs(SCREENS.teleconsult, { memberId })}
            />
          </EmptyState>
        )}
      </PageScroll>
    </AppFrame>
  );
};
