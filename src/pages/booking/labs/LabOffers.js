import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../../localization/useFormat';
import { Card } from '../../../widgets/Card';
import { Divided } from '../../../widgets/Divided';
import { Note } from '../../../widgets/Note';
import { Row } from '../../../widgets/Row';
import { useNow } from '../../../widgets/useNow';
import { LabPrice } from './LabPrice';

/** The labs that do a test, cheapest first, to choose one from. */
export const LabOffers = ({ offers, cityName, chosen, onChoose }) => {
  const { t } = useTranslation('booking');
  const format = useFormat();
  const now = useNow();
  const title = t(cityName ? 'labs.inCity' : 'labs.count', {
    count: offers.length,
    city: cityName,
  });

  return (
    <Card isList title={title} meta={t('labs.lowestFirst')}>
      <View role="radiogroup" aria-label={title}>
        <Divided>
          {offers.map((offer, index) => (
            <Row
              key={offer.partnerId}
              title={offer.partnerName}
              trailing={<LabPrice offer={offer} />}
              isZebra={index % 2 === 1}
              isChosen={offer === chosen}
              onPress={() => onChoose(offer.partnerId)}
            >
              <Note icon="accredited" color="info" text={t('labs.accredited')} />
              <Note icon="place" text={format.km(offer.distanceKm)} />
              <Note
                icon="clock"
                text={offer.nextSlot ? format.moment(offer.nextSlot.start, now) : t('slots.none')}
              />
            </Row>
          ))}
        </Divided>
      </View>
    </Card>
  );
};
