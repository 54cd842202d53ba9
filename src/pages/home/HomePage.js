import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { refreshEverything } from '../../api/api';
import { useMembersQuery } from '../../api/members';
import { radii, spacing } from '../../globalStyles';
import { useCityChoice } from '../../hooks/useCityChoice';
import { useUser } from '../../hooks/useUser';
import { useFormat } from '../../localization/useFormat';
import { SCREENS } from '../../screenNames';
import { AppFrame } from '../../widgets/AppFrame';
import { Art } from '../../widgets/Art';
import { CitySheet } from '../../widgets/CitySheet';
import { Icon } from '../../widgets/Icon';
import { QueryProblem } from '../../widgets/Loaded';
import { PageScroll } from '../../widgets/PageScroll';
import { Tap } from '../../widgets/Tap';
import { Heading, Text } from '../../widgets/Text';
import { NextAppointment } from './NextAppointment';
import { NoticesBell } from './NoticesBell';
import { PendingDeletion } from './PendingDeletion';
import { Tiles } from './Tiles';
import { WeatherCard } from './WeatherCard';

const CityButton = ({ city, onPress }) => {
  const { t } = useTranslation('home');
  return (
    <Tap
      aria-label={city ? t('changeCity', { city: city.name }) : t('common:city.pick')}
      pressedFill="primarySoft"
      onPress={onPress}
      style={styles.city}
    >
      <Art name="logo" width={32} style={styles.logo} />
      <Text variant="h3" numberOfLines={1}>
        {city?.name ?? t('common:city.pick')}
      </Text>
      <Icon name="down" size={20} color="primaryText" />
    </Tap>
  );
};

export const HomePage = ({ navigation }) => {
  const { t } = useTranslation('home');
  const format = useFormat();
  const dispatch = useDispatch();
  const user = useUser();
  const cityChoice = useCityChoice();
  // Fetched here, so that the family is at hand for every flow, offline too.
  const { error } = useMembersQuery();

  return (
    <AppFrame
      title={<CityButton city={cityChoice.city} onPress={cityChoice.open} />}
      actions={<NoticesBell onPress={() => navigation.navigate(SCREENS.notices)} />}
    >
      <PageScroll contentStyle={styles.column}>
        <Heading variant="h1" level={1}>
          {user.name ? t('greetingByName', { name: format.firstName(user) }) : t('greeting')}
        </Heading>
        <QueryProblem query={{ error, refetch: () => dispatch(refreshEverything()) }} />
        {user.deletionRequestedAt && (
          <PendingDeletion
            requestedAt={user.deletionRequestedAt}
            onOpen={() => navigation.navigate(SCREENS.deletion)}
          />
        )}
        <WeatherCard cityChoice={cityChoice} onOpen={() => navigation.navigate(SCREENS.weather)} />
        <NextAppointment />
        <Tiles onOpen={navigation.navigate} />
      </PageScroll>
      <CitySheet choice={cityChoice} />
    </AppFrame>
  );
};

const styles = StyleSheet.create({
  city: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 2,
    borderRadius: radii.control,
  },
  logo: { marginRight: 6 },
  column: { gap: spacing.large, paddingVertical: spacing.large },
});
