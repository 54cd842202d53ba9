import { useTranslation } from 'react-i18next';

import { labPriceFor } from '../../../rules/fees';
import { formatRupees } from '../../localization/formatRupees';
import { dotted } from '../../utilities/dotted';
import { Icon } from '../../widgets/Icon';
import { StatusTag } from '../../widgets/StatusTag';
import { Text } from '../../widgets/Text';
import { TwoLines } from '../../widgets/TwoLines';
import { useIsTablet } from '../../widgets/useIsTablet';

const TONES = { available: 'success', unavailable: 'neutral', noOffer: 'warn' };

const stateOf = ({ available, offer, offerAllowed }) => {
  if (!available) return 'unavailable';
  return offer && offerAllowed ? 'available' : 'noOffer';
};

/** A test that the lab has not priced has only its name. */
const ifPriced = cell => test => test.mrpPaise && cell(test);

export const useLabPriceColumns = () => {
  const { t } = useTranslation('desk');
  const listed = ifPriced(({ mrpPaise }) => formatRupees(mrpPaise));
  const discount = ifPriced(test => t('common:price.percentOff', { percent: test.discountPct }));
  const price = ifPriced(test => <Text variant="h4">{formatRupees(labPriceFor(test))}</Text>);
  const tag = ifPriced(test => (
    <StatusTag tone={TONES[stateOf(test)]} label={t(`prices.states.${stateOf(test)}`)} />
  ));
  const kind = test => t(`booking:labs.kinds.${test.kind}`);
  const action = {
    width: 24,
    cell: ({ mrpPaise }) => <Icon name={mrpPaise ? 'edit' : 'add'} color="primaryText" />,
  };

  const forTablet = [
    {
      title: t('common:labels.test'),
      cell: test => <TwoLines title={test.name} subtitle={kind(test)} />,
    },
    { title: t('amount.listed'), width: 130, isNumber: true, cell: listed },
    { title: t('amount.discount'), width: 130, isNumber: true, cell: discount },
    { title: t('prices.patientPays'), width: 130, isNumber: true, cell: price },
    { title: t('common:labels.status'), width: 140, cell: tag },
    action,
  ];
  const forPhone = [
    {
      title: t('common:labels.test'),
      cell: test => (
        <>
          <TwoLines
            title={test.name}
            subtitle={dotted(listed(test), discount(test)) || kind(test)}
          />
          {stateOf(test) !== 'available' && tag(test)}
        </>
      ),
    },
    { title: t('columns.price'), width: 84, isNumber: true, cell: price },
    action,
  ];
  return useIsTablet() ? forTablet : forPhone;
};
