import { useTranslation } from 'react-i18next';

import { msUntil, SECOND } from '../../../rules/time';
import { useGiveUpHoldMutation } from '../../api/teleconsults';
import { useOtherApps } from '../../hooks/useOtherApps';
import { useSubmit } from '../../hooks/useSubmit';
import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { EmptyState } from '../../widgets/EmptyState';
import { InitialsLeaf } from '../../widgets/Leaf';
import { PayButton } from '../../widgets/PayButton';
import { ProblemCard } from '../../widgets/ProblemCard';
import { Row } from '../../widgets/Row';
import { useIsOnline } from '../../widgets/useIsOnline';
import { useNow } from '../../widgets/useNow';

/** An unpaid hold: how long it has left, and the ways to pay for it or give it up. */
export const AwaitedPayment = ({ hold }) => {
  const { t } = useTranslation('teleconsult');
  const format = useFormat();
  const { openPayPage } = useOtherApps();
  const isOnline = useIsOnline();
  const now = useNow(SECOND);
  const givingUp = useSubmit(useGiveUpHoldMutation());
  const { id, doctor, start, mode, instant, pricePaise, walletPaise, expiresAt, payUrl } = hold;
  const secondsLeft = Math.max(0, Math.floor(msUntil(expiresAt, now) / SECOND));

  return (
    <EmptyState
      icon="waiting"
      tone="warn"
      title={t('hold.heldFor', { time: format.duration(secondsLeft) })}
      text={t('hold.text')}
    >
      <Card isList>
        <Row
          leading={<InitialsLeaf name={doctor.name} />}
          title={doctor.name}
          subtitle={dotted(
            instant ? t('checkout.startsNow') : format.moment(start, now),
            t(`appointments:modes.${mode}`)
          )}
        />
      </Card>
      <ProblemCard problem={givingUp.problem ?? (!payUrl && { code: 'payments_unavailable' })} />
      <PayButton
        paise={pricePaise - walletPaise}
        disabled={!payUrl || secondsLeft === 0}
        onPress={() => openPayPage(payUrl)}
      />
      <Button
        kind="quiet"
        label={t('hold.giveUp')}
        disabled={!isOnline}
        onPress={() => givingUp.submit({ id })}
      />
    </EmptyState>
  );
};
