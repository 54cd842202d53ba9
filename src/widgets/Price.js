import { useTranslation } from 'react-i18next';

import { formatRupees } from '../localization/formatRupees';
import { Inline, Stack } from './Layout';
import { StatusTag } from './StatusTag';
import { Meta, Text } from './Text';

/** What the user pays and saves or, with no discount, the listed price and "Offer unavailable". */
export const Price = ({ paise, listedPaise, discountPct, listedAs = 'mrp', isAtEnd }) => {
  const { t } = useTranslation('common', { keyPrefix: 'price' });
  const hasOffer = discountPct > 0;
  const saving = hasOffer && (
    <Meta bold color="success">
      {t('percentOff', { percent: discountPct })}
    </Meta>
  );

  return (
    <Stack align={isAtEnd ? 'flex-end' : 'flex-start'}>
      <Inline align="baseline">
        <Text variant="h2">{formatRupees(paise)}</Text>
        {!isAtEnd && saving}
      </Inline>
      {hasOffer ? (
        <Meta>
          {t(listedAs)} <Meta struck>{formatRupees(listedPaise)}</Meta>
        </Meta>
      ) : (
        <StatusTag tone="warn" label={t('offerUnavailable')} />
      )}
      {isAtEnd && saving}
    </Stack>
  );
};
