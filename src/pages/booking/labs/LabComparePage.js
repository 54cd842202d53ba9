import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLabOffersQuery } from '../../../api/labTests';
import { useCityChoice } from '../../../hooks/useCityChoice';
import { formatRupees } from '../../../localization/formatRupees';
import { SCREENS } from '../../../screenNames';
import { shownData } from '../../../utilities/shownData';
import { AppFrame } from '../../../widgets/AppFrame';
import { Button } from '../../../widgets/Button';
import { CityPage } from '../../../widgets/CityPage';
import { CitySheet } from '../../../widgets/CitySheet';
import { EmptyState } from '../../../widgets/EmptyState';
import { Loaded } from '../../../widgets/Loaded';
import { Note } from '../../../widgets/Note';
import { PageScroll } from '../../../widgets/PageScroll';
import { useIsOnline } from '../../../widgets/useIsOnline';
import { useOrigin } from '../useOrigin';
import { LabOffers } from './LabOffers';
import { LabSteps } from './LabSteps';
import { TestCard } from './TestCard';

export const LabComparePage = ({ navigation, route }) => {
  const { t } = useTranslation('booking');
  const isOnline = useIsOnline();
  const cityChoice = useCityChoice();
  const { testId, known, memberId } = route.params;
  const search = { testId, ...useOrigin(cityChoice) };
  const query = useLabOffersQuery(search, { skip: !search.cityId });
  const [chosenId, setChosenId] = useState(null);

  const { test = known, items: offers = [], distanceFrom } = shownData(query) ?? {};
  const chosen =
    offers.find(({ partnerId }) => partnerId === chosenId) ??
    offers.find(({ nextSlot }) => nextSlot) ??
    offers[0];

  if (!search.cityId) return <CityPage title={t('labs.compare')} choice={cityChoice} />;

  const footer = chosen && (
    <>
      <Note isCentred icon="concierge" text={t('concierge')} />
      <Button
        kind="filled"
        label={t('labs.chooseTime', { amount: formatRupees(chosen.pricePaise) })}
        disabled={!isOnline}
        onPress={() =>
          navigation.navigate(SCREENS.labSlots, { search, test, known: chosen, memberId })
        }
      />
    </>
  );
  const change = (
    <Button
      kind="link"
      label={t('common:change')}
      onPress={() => navigation.popTo(SCREENS.labTests, { memberId })}
    />
  );

  return (
    <AppFrame title={t('labs.compare')} toolbar={<LabSteps step="lab" />} footer={footer}>
      <PageScroll>
        {test && <TestCard showsPreparation test={test} trailing={change} />}
        {chosen && distanceFrom === 'city_centre' && (
          <Note isCentred icon="place" text={t('fromCentre')} />
        )}
        <Loaded query={query}>
          {() =>
            chosen ? (
              <LabOffers
                offers={offers}
                cityName={cityChoice.city?.name}
                chosen={chosen}
                onChoose={setChosenId}
              />
            ) : (
              <EmptyState icon="lab" title={t('labs.noLabs')} text={t('labs.noLabsText')}>
                <Button label={t('common:city.change')} onPress={cityChoice.open} />
              </EmptyState>
            )
          }
        </Loaded>
      </PageScroll>
      <CitySheet choice={cityChoice} />
    </AppFrame>
  );
};
