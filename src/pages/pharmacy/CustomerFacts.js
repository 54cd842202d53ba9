import { useTranslation } from 'react-i18next';

import { useOtherApps } from '../../hooks/useOtherApps';
import { useFormat } from '../../localization/useFormat';
import { CallRow } from '../../widgets/CallRow';
import { Facts } from '../../widgets/Facts';
import { Stack } from '../../widgets/Layout';

/** Who an order is for and where it goes. A patient with a phone of their own can be called too. */
export const CustomerFacts = ({ order: { member, contact, address }, now }) => {
  const { t } = useTranslation('pharmacy');
  const format = useFormat();
  const { dial } = useOtherApps();
  const patient = member?.name ? format.nameAgeAndSex(member, now) : t('unnamed');
  const callable = [contact, member?.phone !== contact?.phone && member].filter(
    person => person?.phone
  );

  return (
    <>
      <Stack padding="medium">
        <Facts
          facts={[
            { label: t('common:labels.patient'), value: patient, bold: true },
            {
              label: t('common:labels.allergies'),
              value: member?.allergies,
              bold: true,
              color: 'danger',
            },
            { label: t('common:labels.address'), value: address },
          ]}
        />
      </Stack>
      {callable.map(person => (
        <CallRow
          key={person.phone}
          isZebra
          title={person.name ? t('call', { name: format.firstName(person) }) : t('callCustomer')}
          phone={person.phone}
          onDial={dial}
        />
      ))}
    </>
  );
};
