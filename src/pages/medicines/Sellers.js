import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../localization/formatRupees';
import { dotted } from '../../utilities/dotted';
import { Icon } from '../../widgets/Icon';
import { Inline, Stack } from '../../widgets/Layout';
import { Meta, Text } from '../../widgets/Text';

const MOST_OTHERS = 3;

const isOnTermsOf = best => offer =>
  offer.pricePaise === best.pricePaise && offer.discountPct === best.discountPct;

/** Of offers that come cheapest first, those on other terms than the first. */
export const otherOffers = offers => offers.filter(offer => !isOnTermsOf(offers[0])(offer));

/** The pharmacies that have a medicine at its best price. */
export const Sellers = ({ offers }) => {
  const { t } = useTranslation('medicines', { keyPrefix: 'search' });
  const more = offers.filter(isOnTermsOf(offers[0])).length - 1;
  return (
    <Inline align="flex-start">
      <Icon name="pharmacy" size={18} color="muted" />
      <Meta grow>{t(more > 0 ? 'atSeveral' : 'at', { name: offers[0].partnerName, more })}</Meta>
    </Inline>
  );
};

export const OtherPrices = ({ offers }) => {
  const { t } = useTranslation('medicines');
  const unseen = offers.length - MOST_OTHERS;
  return (
    <Stack gap="tiny" padding="medium">
      {offers.slice(0, MOST_OTHERS).map(({ partnerId, partnerName, discountPct, pricePaise }) => (
        <Inline key={partnerId} align="flex-start">
          <Text grow variant="caption" color="muted">
            {dotted(partnerName, discountPct === 0 && t('common:price.offerUnavailable'))}
          </Text>
          <Text variant="caption" bold>
            {formatRupees(pricePaise)}
          </Text>
        </Inline>
      ))}
      <Text variant="caption" color="muted">
        {unseen > 0 && t('search.morePrices', { count: unseen })}
      </Text>
    </Stack>
  );
};
