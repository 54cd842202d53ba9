import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../localization/formatRupees';
import { Icon } from '../../widgets/Icon';
import { Inline, Stack } from '../../widgets/Layout';
import { Meta } from '../../widgets/Text';

const MOST_PRICES = 4;
const MOST_NAMES = 3;

const byPrice = offers => {
  const groups = new Map();
  for (const offer of offers) {
    const price = `${offer.pricePaise} ${offer.discountPct}`;
    groups.set(price, [...(groups.get(price) ?? []), offer]);
  }
  return [...groups.values()];
};

/** Which pharmacies have a medicine and, wherever they differ, at what price. */
export const Sellers = ({ offers }) => {
  const { t } = useTranslation('medicines');
  const groups = byPrice(offers);

  const lineOf = group => {
    const [{ partnerId, pricePaise, discountPct }] = group;
    const names = group
      .slice(0, MOST_NAMES)
      .map(({ partnerName }) => partnerName)
      .join(', ');
    const more = group.length - MOST_NAMES;
    const differs = groups.length > 1;
    return (
      <Inline key={partnerId} align="flex-start">
        <Icon name="pharmacy" size={18} color="muted" />
        <Stack grow>
          <Meta>{more > 0 ? t('search.andMore', { names, more }) : names}</Meta>
          <Meta color="warn">{differs && !discountPct && t('common:price.offerUnavailable')}</Meta>
        </Stack>
        <Meta bold color="ink">
          {differs && formatRupees(pricePaise)}
        </Meta>
      </Inline>
    );
  };

  return (
    <>
      {groups.slice(0, MOST_PRICES).map(lineOf)}
      <Meta color="primaryText">
        {groups.length > MOST_PRICES &&
          t('search.morePrices', { count: groups.length - MOST_PRICES })}
      </Meta>
    </>
  );
};
