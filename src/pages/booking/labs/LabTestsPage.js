import { useTranslation } from 'react-i18next';

import { useLabTestsInfiniteQuery } from '../../../api/labTests';
import { useCityChoice } from '../../../hooks/useCityChoice';
import { useSearch } from '../../../hooks/useSearch';
import { formatRupees } from '../../../localization/formatRupees';
import { SCREENS } from '../../../screenNames';
import { AppFrame } from '../../../widgets/AppFrame';
import { CityPage } from '../../../widgets/CityPage';
import { EmptyState } from '../../../widgets/EmptyState';
import { Inline, Stack } from '../../../widgets/Layout';
import { PagedList } from '../../../widgets/PagedList';
import { SearchField } from '../../../widgets/SearchField';
import { Text, TextOr } from '../../../widgets/Text';
import { CityChip } from '../CityChip';
import { LabSteps } from './LabSteps';
import { TestCard } from './TestCard';

const LowestPrice = ({ offers: [{ pricePaise, discountPct }, ...dearer] }) => {
  const { t } = useTranslation('booking');
  return (
    <Stack align="flex-end">
      <TextOr variant="caption" color="muted">
        {dearer.length > 0 && t('labs.from')}
      </TextOr>
      <Text variant="h3">{formatRupees(pricePaise)}</Text>
      <TextOr variant="caption" bold color="success">
        {discountPct > 0 && t('common:price.percentOff', { percent: discountPct })}
      </TextOr>
    </Stack>
  );
};

export const LabTestsPage = ({ navigation, route }) => {
  const { t } = useTranslation('booking', { keyPrefix: 'labs' });
  const cityChoice = useCityChoice();
  const { cityId } = cityChoice;
  const { search, q } = useSearch(t('search'));
  const query = useLabTestsInfiniteQuery({ q, cityId }, { skip: !cityId });

  if (!cityId) return <CityPage title={t('title')} choice={cityChoice} />;

  const card = ({ offers, ...test }) => (
    <TestCard
      test={test}
      detail={offers.length > 0 ? t('count', { count: offers.length }) : t('notHere')}
      trailing={offers.length > 0 && <LowestPrice offers={offers} />}
      hasChevron={false}
      onPress={() =>
        navigation.navigate(SCREENS.labCompare, { ...route.params, testId: test.id, known: test })
      }
    />
  );
  const toolbar = (
    <>
      <LabSteps step="test" />
      <SearchField {...search} />
    </>
  );

  return (
    <AppFrame title={t('title')} toolbar={toolbar}>
      <PagedList
        query={query}
        header={
          <Inline>
            <Text grow variant="h4">
              {t('atAccredited')}
            </Text>
            <CityChip choice={cityChoice} />
          </Inline>
        }
        renderItem={card}
        empty={<EmptyState icon="lab" title={t('noTests')} text={t('noTestsText')} />}
      />
    </AppFrame>
  );
};
