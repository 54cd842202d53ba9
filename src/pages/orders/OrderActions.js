import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canMoveOrder, isOpenOrder } from '../../../rules/orders';
import { useMoveOrderMutation } from '../../api/orders';
import { useOrderAgain } from '../../hooks/useOrderAgain';
import { useSubmit } from '../../hooks/useSubmit';
import { formatRupees } from '../../localization/formatRupees';
import { SCREENS } from '../../screenNames';
import { Button } from '../../widgets/Button';
import { ConfirmSheet } from '../../widgets/ConfirmSheet';
import { Inline } from '../../widgets/Layout';
import { Meta } from '../../widgets/Text';
import { useIsOnline } from '../../widgets/useIsOnline';

const CancelSheet = ({ order: { id, totalPaise }, onClose }) => {
  const { t } = useTranslation('orders', { keyPrefix: 'cancel' });
  const { submit, problem } = useSubmit(useMoveOrderMutation(), onClose);

  return (
    <ConfirmSheet
      isDestructive
      title={t('title')}
      text={t('text', { amount: formatRupees(totalPaise) })}
      confirmLabel={t('action')}
      cancelLabel={t('keep')}
      problem={problem}
      onConfirm={() => submit({ id, status: 'cancelled' })}
      onClose={onClose}
    />
  );
};

/** The footer of an order that is past its payment. */
export const OrderActions = ({ order }) => {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const orderAgain = useOrderAgain();
  const [isCancelling, setIsCancelling] = useState(false);
  const { status, prescriptionRecordId: recordId } = order;
  const isOpen = isOpenOrder(order);
  const canCancel = canMoveOrder(status, 'cancelled', 'patient');

  return (
    <>
      {isOpen && <Meta align="center">{t(canCancel ? 'cancel.until' : 'cancel.tooLate')}</Meta>}
      <Inline>
        {isOpen && (
          <Button
            grow
            kind="quiet"
            label={t('cancel.action')}
            disabled={!canCancel || !isOnline}
            onPress={() => setIsCancelling(true)}
          />
        )}
        {recordId && (
          <Button
            grow
            label={t('viewPrescription')}
            onPress={() => navigation.navigate(SCREENS.record, { recordId })}
          />
        )}
        {!isOpen && (
          <Button
            grow
            kind="filled"
            icon="cart"
            label={t('orderAgain')}
            disabled={!isOnline}
            onPress={() => orderAgain(order)}
          />
        )}
      </Inline>
      {isCancelling && <CancelSheet order={order} onClose={() => setIsCancelling(false)} />}
    </>
  );
};
