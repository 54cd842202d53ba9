import { useTranslation } from 'react-i18next';

import { useFormat } from '../localization/useFormat';
import { dotted } from '../utilities/dotted';
import { Button } from './Button';
import { Strip } from './Card';
import { Divided } from './Divided';
import { Facts } from './Facts';
import { Stack } from './Layout';
import { Loaded } from './Loaded';
import { Note } from './Note';
import { RecordRow } from './RecordRow';
import { useItems } from './useItems';

const SharedRecords = ({ shares, onOpen }) => {
  const { t } = useTranslation('doctorConsole', { keyPrefix: 'notes' });
  const items = useItems(shares);

  return (
    <Divided>
      {items.map(({ id, recordId, record }) => (
        <RecordRow key={id} record={record} onPress={() => onOpen(recordId)} />
      ))}
      {shares.hasNextPage && (
        <Button kind="link" label={t('more')} onPress={shares.fetchNextPage} />
      )}
      {items.length === 0 && (
        <Stack padding="medium">
          <Note text={t('noneShared')} />
        </Stack>
      )}
    </Divided>
  );
};

/** What a doctor may know of an appointment's patient, from `usePatientNotes`. It runs edge to edge. */
export const PatientNotes = ({ appointment, now, shares, onOpen }) => {
  const { t } = useTranslation('doctorConsole');
  const format = useFormat();
  const { member, contact, start, mode, reason } = appointment;
  const allergies = member?.allergies;
  const phone = member?.phone ?? contact?.phone;

  const facts = [
    {
      label: t('common:labels.when'),
      value: dotted(format.moment(start, now), t(`appointments:modes.${mode}`)),
    },
    {
      label: t('common:labels.patient'),
      value: member && format.ageAndSex(member, now),
    },
    { label: t('common:labels.reason'), value: reason },
    member && {
      label: t('common:labels.allergies'),
      ...(allergies
        ? { value: allergies, bold: true, color: 'danger' }
        : { value: t('notes.noAllergies') }),
    },
    { label: t('common:labels.phone'), value: phone && format.phone(phone) },
  ];

  return (
    <>
      <Stack padding="medium">
        <Facts facts={facts} />
      </Stack>
      {member && (
        <>
          <Strip title={t('notes.shared')} meta={t('notes.readOnly')} />
          <Loaded query={shares}>{() => <SharedRecords shares={shares} onOpen={onOpen} />}</Loaded>
        </>
      )}
    </>
  );
};
