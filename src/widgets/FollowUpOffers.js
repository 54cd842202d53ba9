import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { Row } from './Row';
import { Meta } from './Text';

/** What usually comes after an appointment of this `kind`. `onPick` gets lab, doctor or medicine. */
export const FollowUpOffers = ({ kind, onPick }) => {
  const { t } = useTranslation('appointments', { keyPrefix: 'followUp' });
  return (
    <Card isList title={t(`titles.${kind}`)}>
      {[kind === 'lab' ? 'doctor' : 'lab', 'medicine'].map(offer => (
        <Row
          key={offer}
          icon={offer}
          title={t(`${offer}.title`)}
          trailing={
            <Meta bold color="success" align="right">
              {t(`${offer}.saving`)}
            </Meta>
          }
          onPress={() => onPick(offer)}
        />
      ))}
    </Card>
  );
};
