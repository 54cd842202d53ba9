import { useTranslation } from 'react-i18next';

import { processorShare } from '../../../rules/payments';
import { MINUTE, msUntil, SECOND } from '../../../rules/time';
import { useOtherApps } from '../../hooks/useOtherApps';
import { formatRupees } from '../../localization/formatRupees';
import { Button } from '../../widgets/Button';
import { Meta } from '../../widgets/Text';
import { useIsOnline } from '../../widgets/useIsOnline';
import { useNow } from '../../widgets/useNow';

/** The footer of an unpaid order: the time that is left, and the way back to its payment page. */
export const PayNow = ({ order }) => {
  const { t } = useTranslation('orders');
  const isOnline = useIsOnline();
  const { openPayPage } = useOtherApps();
  const minutes = Math.ceil(msUntil(order.payBy, useNow(SECOND)) / MINUTE);
  const hindrance = (minutes <= 0 && t('payLapsed')) || (!order.payUrl && t('noLink'));

  return (
    <>
      <Meta align="center">{hindrance || t('payWithin', { minutes })}</Meta>
      <Button
        kind="filled"
        icon="lock"
        label={t('payNow', { amount: formatRupees(processorShare(order)) })}
        disabled={!isOnline || Boolean(hindrance)}
        onPress={() => openPayPage(order.payUrl)}
      />
    </>
  );
};
