import { useTranslation } from 'react-i18next';

import { usePatientName } from '../../hooks/usePatientName';
import { formatRupees } from '../../localization/formatRupees';
import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';
import { AppointmentStatus } from '../../widgets/AppointmentStatus';
import { Meta, Text } from '../../widgets/Text';
import { TimeCell } from '../../widgets/TimeCell';
import { useIsTablet } from '../../widgets/useIsTablet';

export const useBookingColumns = now => {
  const { t } = useTranslation('desk');
  const format = useFormat();
  const nameOf = usePatientName();
  const isTablet = useIsTablet();

  return [
    isTablet && {
      title: t('common:labels.time'),
      width: 96,
      cell: ({ start }) => <TimeCell when={start} now={now} />,
    },
    {
      title: t('common:labels.patient'),
      cell: ({ member, contact, doctor, labTest, start, kind, mode }) => (
        <>
          <Text bold>{nameOf(member?.name, contact?.phone)}</Text>
          {!isTablet && <Meta color="ink">{format.moment(start, now)}</Meta>}
          <Meta>
            {dotted((doctor ?? labTest).name, kind === 'tele' && t(`appointments:modes.${mode}`))}
          </Meta>
        </>
      ),
    },
    isTablet && {
      title: t('common:labels.amount'),
      width: 80,
      isNumber: true,
      cell: ({ pricePaise }) => <Text variant="h4">{formatRupees(pricePaise)}</Text>,
    },
    {
      title: t('common:labels.status'),
      width: 112,
      cell: ({ status }) => <AppointmentStatus status={status} />,
    },
  ];
};
