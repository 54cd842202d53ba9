import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../localization/formatRupees';
import { Button } from '../../widgets/Button';
import { Inline, Stack } from '../../widgets/Layout';
import { Meta, Text } from '../../widgets/Text';

/** The total of a `usePricedCart`, beside the button that leads on. */
export const CartBar = ({ priced: { lines, quote }, ...button }) => {
  const { t } = useTranslation('medicines');
  return (
    <Inline>
      <Stack grow>
        {quote && <Text variant="h2">{formatRupees(quote.totalPaise)}</Text>}
        <Meta>
          {quote?.items.length < lines.length
            ? t('cart.some', { some: quote.items.length, all: lines.length })
            : t('items', { count: lines.length })}
          <Meta bold color="success">
            {quote?.discountPaise > 0 &&
              ` · ${t('cart.save', { amount: formatRupees(quote.discountPaise) })}`}
          </Meta>
        </Meta>
      </Stack>
      <Button kind="filled" {...button} />
    </Inline>
  );
};
