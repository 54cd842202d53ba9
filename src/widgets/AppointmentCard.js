import { useTranslation } from 'react-i18next';

import { isUpcoming } from '../../rules/appointments';
import { useFormat } from '../localization/useFormat';
import { dotted } from '../utilities/dotted';
import { AppointmentStatus } from './AppointmentStatus';
import { Card } from './Card';
import { DateLeaf } from './Leaf';
import { Row } from './Row';
import { Meta, Text } from './Text';

/** A patient's appointment at a glance. Its strip names its mode and status unless told otherwise. */
export const AppointmentCard = ({ appointment, now, title, meta, onPress, children }) => {
  const { t } = useTranslation('appointments');
  const format = useFormat();
  const { start, mode, status, doctor, labTest, partner, member } = appointment;

  return (
    <Card
      isList
      title={title ?? t(`modes.${mode}`)}
      meta={meta ?? <AppointmentStatus status={status} />}
    >
      <Row
        leading={
          <DateLeaf when={start} tone={isUpcoming(appointment, now) ? 'solid' : 'neutral'} />
        }
        title={<Text variant="h3">{format.moment(start, now)}</Text>}
        onPress={onPress}
      >
        <Text>{(doctor ?? labTest).name}</Text>
        <Meta>
          {dotted(
            doctor ? format.specialty(doctor.specialty) : partner.name,
            member && t('forMember', { name: format.firstName(member) })
          )}
        </Meta>
      </Row>
      {children}
    </Card>
  );
};
