import { useTranslation } from 'react-i18next';

import { offerWhen } from '../../../rules/cart';
import { formatRupees } from '../../localization/formatRupees';
import { Card } from '../../widgets/Card';
import { Stack } from '../../widgets/Layout';
import { Note } from '../../widgets/Note';
import { Row } from '../../widgets/Row';
import { Meta, Text } from '../../widgets/Text';

/** Medicines of the same salt, strength and form that cost less per unit. */
export const Alternatives = ({ medicines, monthly, onOpen }) => {
  const { t } = useTranslation('medicines');
  if (medicines.length === 0) return null;

  return (
    <Card
      isList
      title={t('medicine.alternatives')}
      meta={t(monthly ? 'monthly.name' : 'monthly.once')}
    >
      {medicines.map(medicine => {
        const { pricePaise, mrpPaise } = offerWhen(medicine.offers[0], monthly);
        const price = (
          <Stack align="flex-end">
            <Text variant="h3">{formatRupees(pricePaise)}</Text>
            <Meta struck>{mrpPaise > pricePaise && formatRupees(mrpPaise)}</Meta>
          </Stack>
        );
        return (
          <Row
            key={medicine.id}
            title={medicine.name}
            trailing={price}
            onPress={() => onOpen(medicine)}
          >
            <Meta>
              {`${medicine.packSize} · `}
              <Meta bold color="success">
                {t('medicine.less', { percent: medicine.savingPct })}
              </Meta>
            </Meta>
          </Row>
        );
      })}
      <Stack padding="medium">
        <Note text={t('medicine.askDoctor')} />
      </Stack>
    </Card>
  );
};
