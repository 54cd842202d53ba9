import { useTranslation } from 'react-i18next';

import { offerWhen } from '../../../rules/cart';
import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';
import { Card } from '../../widgets/Card';
import { Stack } from '../../widgets/Layout';
import { Note } from '../../widgets/Note';
import { Options } from '../../widgets/Options';
import { Row } from '../../widgets/Row';
import { PharmacyPrice } from './PharmacyPrice';

/** The pharmacies that have a medicine: to choose from or, where none is `chosen`, to walk into. */
export const PharmacyOffers = ({ medicine, city, chosen, monthly, onChange }) => {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  if (medicine.offers.length === 0) return null;

  const options = medicine.offers.map(offer => {
    const { id, name, locality, distanceKm } = medicine.pharmacies.find(
      pharmacy => pharmacy.id === offer.partnerId
    );
    const { pricePaise, discountPct } = offerWhen(offer, monthly);
    return {
      value: id,
      label: name,
      subtitle: dotted(locality, format.km(distanceKm)),
      trailing: <PharmacyPrice paise={pricePaise} hasOffer={discountPct > 0} note={t('inStock')} />,
    };
  });

  return (
    <Card isList title={t('medicine.pharmacies')} meta={city?.name}>
      {chosen ? (
        <Options
          label={t('medicine.pharmacies')}
          options={options}
          value={chosen.partnerId}
          onChange={partnerId => onChange({ partnerId })}
        />
      ) : (
        options.map(({ value, label, subtitle }) => (
          <Row key={value} icon="pharmacy" title={label} subtitle={subtitle} />
        ))
      )}
      {medicine.isFromCentre && (
        <Stack padding="medium">
          <Note icon="place" text={t('medicine.fromCentre')} />
        </Stack>
      )}
    </Card>
  );
};
