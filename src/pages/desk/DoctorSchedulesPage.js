import { useTranslation } from 'react-i18next';

import { useWeekdays } from '../../localization/useWeekdays';
import { SCREENS } from '../../screenNames';
import { Icon } from '../../widgets/Icon';
import { StatusTag } from '../../widgets/StatusTag';
import { DoctorsTable } from './DoctorsTable';
import { TablePage } from './TablePage';

export const DoctorSchedulesPage = ({ navigation }) => {
  const { t } = useTranslation('desk');
  const wordWeekdays = useWeekdays();
  const columns = [
    {
      title: t('columns.days'),
      flex: 0.6,
      cell: ({ weekdays }) =>
        weekdays.length > 0 ? (
          wordWeekdays(weekdays)
        ) : (
          <StatusTag tone="warn" label={t('noHours')} />
        ),
    },
    { width: 24, cell: () => <Icon name="forward" color="muted" /> },
  ];
  const open = ({ id, name }) => navigation.navigate(SCREENS.schedule, { ownerId: id, name });

  return (
    <TablePage>
      <DoctorsTable columns={columns} onSelect={open} />
    </TablePage>
  );
};
