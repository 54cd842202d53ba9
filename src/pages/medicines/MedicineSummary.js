import { useTranslation } from 'react-i18next';

import { offerWhen } from '../../../rules/cart';
import { isCounterOnly } from '../../../rules/medicines';
import { formatRupees } from '../../localization/formatRupees';
import { contentsOf } from '../../utilities/contentsOf';
import { dotted } from '../../utilities/dotted';
import { Callout } from '../../widgets/Callout';
import { Card } from '../../widgets/Card';
import { ChoiceBar } from '../../widgets/ChoiceBar';
import { Inline, Stack } from '../../widgets/Layout';
import { Leaf } from '../../widgets/Leaf';
import { StatusTag } from '../../widgets/StatusTag';
import { Heading, Meta, Text } from '../../widgets/Text';

const SALE_TONES = { otc: 'success', prescription: 'info', counter_only: 'warn' };

/** What a medicine is, and its `offer` once or monthly; with no offer, why it cannot be ordered. */
export const MedicineSummary = ({ medicine, offer, monthly, onChange }) => {
  const { t } = useTranslation('medicines');
  const optionOf = value => {
    const { pricePaise, discountPct: percent } = offerWhen(offer, value);
    const saving = percent > 0 && t('common:price.percentOff', { percent });
    return {
      value,
      label: dotted(t(value ? 'monthly.name' : 'monthly.once'), saving),
      amount: formatRupees(pricePaise),
    };
  };

  return (
    <Card>
      <Inline gap="medium">
        <Leaf icon="medicine" size={60} />
        <Stack grow>
          <Heading variant="h2">{medicine.name}</Heading>
          <Text color="muted">{contentsOf(medicine)}</Text>
        </Stack>
      </Inline>
      <Inline wrap justify="space-between">
        <StatusTag tone={SALE_TONES[medicine.sale]} label={t(`sale.${medicine.sale}`)} />
        <Meta>
          {t('common:price.mrp')}{' '}
          <Meta struck={offer?.discountPct > 0}>{formatRupees((offer ?? medicine).mrpPaise)}</Meta>
        </Meta>
      </Inline>
      {offer ? (
        <ChoiceBar
          label={t('monthly.label', { name: medicine.name })}
          options={[false, true].map(optionOf)}
          value={monthly}
          onChange={value => onChange({ monthly: value })}
        />
      ) : (
        <Callout
          text={t(isCounterOnly(medicine) ? 'medicine.counterOnly' : 'medicine.notStocked')}
        />
      )}
    </Card>
  );
};
