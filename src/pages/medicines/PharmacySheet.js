import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { formatRupees } from '../../localization/formatRupees';
import { useFormat } from '../../localization/useFormat';
import { choiceMade } from '../../reducers/cart';
import { dotted } from '../../utilities/dotted';
import { Note } from '../../widgets/Note';
import { OptionSheet } from '../../widgets/Options';
import { PharmacyPrice } from './PharmacyPrice';

/** Every pharmacy's quote for the cart, to choose from. */
export const PharmacySheet = ({ priced: { lines, prices, quotes, quote }, onClose }) => {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  const dispatch = useDispatch();

  const optionOf = ({ pharmacy, items, totalPaise, discountPaise }) => ({
    value: pharmacy.id,
    label: pharmacy.name,
    subtitle: dotted(
      t('cart.has', { some: items.length, all: lines.length }),
      format.km(pharmacy.distanceKm)
    ),
    trailing: (
      <PharmacyPrice
        paise={totalPaise}
        hasOffer={discountPaise > 0}
        note={t('cart.save', { amount: formatRupees(discountPaise) })}
      />
    ),
  });

  return (
    <OptionSheet
      title={t('cart.choosePharmacy')}
      options={quotes.map(optionOf)}
      value={quote.pharmacy.id}
      footer={prices.isFromCentre && <Note icon="place" text={t('medicine.fromCentre')} />}
      onChange={partnerId => dispatch(choiceMade({ partnerId }))}
      onClose={onClose}
    />
  );
};
