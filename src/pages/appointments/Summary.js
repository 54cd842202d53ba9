import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isOpen } from '../../../rules/appointments';
import { colors } from '../../globalStyles';
import { useOtherApps } from '../../hooks/useOtherApps';
import { useFormat } from '../../localization/useFormat';
import { SCREENS } from '../../screenNames';
import { AppointmentStatus } from '../../widgets/AppointmentStatus';
import { Button } from '../../widgets/Button';
import { cardStyles } from '../../widgets/Card';
import { EmergencyNote } from '../../widgets/EmergencyNote';
import { JoinButton } from '../../widgets/JoinButton';
import { Inline, Stack } from '../../widgets/Layout';
import { DateLeaf } from '../../widgets/Leaf';
import { Heading, Meta } from '../../widgets/Text';
import { AppointmentFacts } from './AppointmentFacts';

const CallActions = ({ appointment }) => {
  const { navigate } = useNavigation();
  return (
    <>
      <JoinButton
        appointment={appointment}
        onJoin={() => navigate(SCREENS.room, { appointmentId: appointment.id, known: appointment })}
      />
      <EmergencyNote isCentred />
    </>
  );
};

const PlaceActions = ({ place }) => {
  const { t } = useTranslation('appointments');
  const { dial, showTheWay } = useOtherApps();
  return (
    <Inline>
      <Button grow icon="directions" label={t('directions')} onPress={() => showTheWay(place)} />
      <Button grow icon="call" label={t('callDesk')} onPress={() => dial(place.phone)} />
    </Inline>
  );
};

/** When, with whom, where and for how much, and the way to get there. */
export const Summary = ({ appointment, now }) => {
  const { t } = useTranslation('appointments');
  const format = useFormat();
  const { start, status, kind, mode, partner } = appointment;

  return (
    <View style={cardStyles.card}>
      <Inline gap="medium" padding="medium" style={styles.head}>
        <DateLeaf when={start} tone={isOpen(appointment) ? 'solid' : 'primary'} />
        <Stack grow gap="tiny">
          <Heading variant="h2">{format.moment(start, now)}</Heading>
          <Inline wrap>
            <AppointmentStatus status={status} />
            <Meta>{t(`modes.${mode}`)}</Meta>
          </Inline>
        </Stack>
      </Inline>
      <Stack gap="medium" padding="medium">
        <AppointmentFacts appointment={appointment} now={now} />
        {kind === 'tele' ? (
          <CallActions appointment={appointment} />
        ) : (
          <PlaceActions place={partner} />
        )}
      </Stack>
    </View>
  );
};

const styles = StyleSheet.create({ head: { backgroundColor: colors.strip } });
