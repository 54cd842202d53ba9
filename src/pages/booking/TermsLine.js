import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../localization/useFormat';
import { Chip } from '../../widgets/Chip';
import { Inline, Stack } from '../../widgets/Layout';
import { PatientSheet } from '../../widgets/PatientSheet';
import { Text, TextOr } from '../../widgets/Text';

/** What a booking costs and earns, beside who it is for. `patient` is a `usePatientChoice`. */
export const TermsLine = ({ cost, perk, patient }) => {
  const { t } = useTranslation('booking');
  const format = useFormat();
  const { member } = patient;

  return (
    <Inline>
      <Stack grow>
        <Text bold>{cost}</Text>
        <TextOr variant="caption" bold color="success">
          {perk}
        </TextOr>
      </Stack>
      <Chip
        opensList
        label={
          member ? t('forMember', { name: format.firstName(member) }) : t('common:patient.who')
        }
        onPress={patient.open}
        style={styles.who}
      />
      <PatientSheet choice={patient} />
    </Inline>
  );
};

const styles = StyleSheet.create({ who: { maxWidth: '45%' } });
