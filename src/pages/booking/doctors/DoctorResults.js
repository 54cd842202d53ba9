import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../widgets/Button';
import { cardStyles } from '../../../widgets/Card';
import { ChoiceBar } from '../../../widgets/ChoiceBar';
import { Inline, Stack } from '../../../widgets/Layout';
import { PagedList } from '../../../widgets/PagedList';
import { Heading, Meta } from '../../../widgets/Text';
import { useItems } from '../../../widgets/useItems';

const placesOf = (doctors = []) => {
  const partners = doctors.flatMap(({ partner }) => partner ?? []);
  const pins = partners.map(({ id, name, lat, lon }) => [id, { id, title: name, lat, lon }]);
  return [...new Map(pins).values()];
};

/** The doctors found: as a list, or as a map of their places over those at the chosen one. */
export const DoctorResults = ({ query, mode, header, ...list }) => {
  const { t } = useTranslation('booking', { keyPrefix: 'search' });
  const { Map: PlacesMap } = useServices().views;
  const [view, setView] = useState('list');
  const [chosenId, setChosenId] = useState(null);

  const doctors = useItems(query);
  const places = useMemo(() => placesOf(doctors), [doctors]);
  const place = places.find(({ id }) => id === chosenId) ?? places[0];
  const hasMap = Boolean(PlacesMap && place) && mode === 'in_person';
  const showsMap = hasMap && view === 'map';
  const order = mode === 'tele' ? mode : (query.data?.pages[0].distanceFrom ?? 'city_centre');

  const top = (
    <>
      {header}
      {doctors?.length > 0 && (
        <Inline>
          <Stack grow>
            <Heading variant="h4">
              {t(query.hasNextPage ? 'countOver' : 'count', { count: doctors.length })}
            </Heading>
            <Meta>{t(`order.${order}`)}</Meta>
          </Stack>
          {hasMap && (
            <ChoiceBar
              label={t('show')}
              options={['list', 'map'].map(value => ({ value, icon: value, label: t(value) }))}
              value={view}
              onChange={setView}
              style={styles.views}
            />
          )}
        </Inline>
      )}
      {showsMap && (
        <View style={cardStyles.card}>
          <PlacesMap
            label={t('mapLabel')}
            places={places}
            selectedId={place.id}
            onSelect={setChosenId}
            style={styles.map}
          />
          {query.hasNextPage && (
            <Button kind="link" label={t('more')} onPress={query.fetchNextPage} />
          )}
        </View>
      )}
    </>
  );

  const atPlace = showsMap && {
    data: doctors.filter(({ partnerId }) => partnerId === place.id),
    onEndReached: null,
  };
  return <PagedList query={query} header={top} {...list} {...atPlace} />;
};

const styles = StyleSheet.create({ views: { minWidth: 156 }, map: { height: 240 } });
