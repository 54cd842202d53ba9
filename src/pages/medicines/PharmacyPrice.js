import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../localization/formatRupees';
import { Stack } from '../../widgets/Layout';
import { Meta, Text } from '../../widgets/Text';

/** The end of a pharmacy's row: what it asks, over its `note` or the lack of an offer. */
export const PharmacyPrice = ({ paise, hasOffer, note }) => {
  const { t } = useTranslation();
  return (
    <Stack align="flex-end">
      <Text variant="h3">{formatRupees(paise)}</Text>
      <Meta color={hasOffer ? 'success' : 'warn'}>
        {hasOffer ? note : t('price.offerUnavailable')}
      </Meta>
    </Stack>
  );
};
