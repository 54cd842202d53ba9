import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { CartLine } from './CartLine';
import { PharmacySheet } from './PharmacySheet';

/** The lines under the pharmacy that fills them or, until prices arrive, as they were saved. */
export const CartItems = ({ priced }) => {
  const { t } = useTranslation('medicines');
  const [isChoosing, setIsChoosing] = useState(false);
  const { lines, quote, quotes } = priced;
  const shown = quote?.items ?? lines;

  return (
    <>
      <Card
        isList
        title={quote?.pharmacy.name ?? t('search.title')}
        meta={t('items', { count: shown.length })}
      >
        {shown.map(line => (
          <CartLine key={line.medicineId} line={line} />
        ))}
        {quotes.length > 1 && (
          <Button
            kind="link"
            icon="swap"
            label={t('cart.changePharmacy')}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </Card>
      {isChoosing && quote && (
        <PharmacySheet priced={priced} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
};
