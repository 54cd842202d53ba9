import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { MONTHLY_DISCOUNT_PCT, lineListedPaise, lineTotalPaise } from '../../../rules/pricing';
import { formatRupees } from '../../localization/formatRupees';
import { lineSet } from '../../reducers/cart';
import { contentsOf } from '../../utilities/contentsOf';
import { Inline, Stack } from '../../widgets/Layout';
import { MedicineName } from '../../widgets/MedicineName';
import { Meta, Text } from '../../widgets/Text';
import { MonthlyToggle } from './MonthlyToggle';
import { PackStepper } from './PackStepper';

const MonthlyHint = ({ line: { monthly, discountPct } }) => {
  const { t } = useTranslation('medicines');
  if (discountPct === 0) return <Meta color="warn">{t('common:price.offerUnavailable')}</Meta>;
  return (
    <Text variant="caption" bold={monthly} color={monthly ? 'success' : 'muted'}>
      {t(monthly ? 'monthly.applied' : 'monthly.invite', { percent: MONTHLY_DISCOUNT_PCT })}
    </Text>
  );
};

/** A line of the cart, with its price once a pharmacy has quoted for it. */
export const CartLine = ({ line }) => {
  const { t } = useTranslation('medicines');
  const dispatch = useDispatch();
  const change = fields => dispatch(lineSet({ ...line, ...fields }));
  const isPriced = 'mrpPaise' in line;

  return (
    <Stack gap="small" padding="medium">
      <Stack>
        <Inline align="flex-start">
          <Stack grow>
            <MedicineName medicine={line} bold />
          </Stack>
          <Text variant="h3">{isPriced && formatRupees(lineTotalPaise(line))}</Text>
        </Inline>
        <Inline align="flex-start">
          <Meta grow>{contentsOf(line)}</Meta>
          <Meta struck>{line.discountPct > 0 && formatRupees(lineListedPaise(line))}</Meta>
        </Inline>
      </Stack>
      <Inline>
        <MonthlyToggle line={line} onChange={change} />
        <Stack grow>
          <Text>{t('monthly.name')}</Text>
          {isPriced && <MonthlyHint line={line} />}
        </Stack>
        <PackStepper line={line} onChange={change} />
      </Inline>
    </Stack>
  );
};
