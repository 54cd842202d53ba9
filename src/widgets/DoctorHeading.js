import { useTranslation } from 'react-i18next';

import { indiaDate } from '../../rules/time';
import { useFormat } from '../localization/useFormat';
import { dotted } from '../utilities/dotted';
import { Inline, Stack } from './Layout';
import { InitialsLeaf } from './Leaf';
import { Heading, Meta } from './Text';

/** Who a doctor is: name, training, years in practice and registration. */
export const DoctorHeading = ({ doctor, now }) => {
  const { t } = useTranslation('booking', { keyPrefix: 'doctor' });
  const format = useFormat();
  const { name, specialty, qualifications, practisingSince, registrationNo } = doctor;
  const years = practisingSince && indiaDate(now).slice(0, 4) - practisingSince;

  return (
    <Inline gap="medium">
      <InitialsLeaf name={name} size={60} />
      <Stack grow>
        <Heading variant="h3">{name}</Heading>
        <Meta color="ink">
          {dotted(
            format.specialty(specialty),
            qualifications,
            years > 0 && t('years', { count: years })
          )}
        </Meta>
        <Meta>{t('registration', { number: registrationNo })}</Meta>
      </Stack>
    </Inline>
  );
};
