import { useTranslation } from 'react-i18next';

import { canChange } from '../../../rules/appointments';
import { MAX_REASON_LENGTH } from '../../../rules/limits';
import { formatRupees } from '../../localization/formatRupees';
import { useFormat } from '../../localization/useFormat';
import { Callout } from '../../widgets/Callout';
import { Card, Strip } from '../../widgets/Card';
import { ChoiceBar } from '../../widgets/ChoiceBar';
import { DoctorHeading } from '../../widgets/DoctorHeading';
import { EmergencyNote } from '../../widgets/EmergencyNote';
import { Field } from '../../widgets/Field';
import { MODE_ICONS } from '../../widgets/iconNames';
import { Stack } from '../../widgets/Layout';
import { Note } from '../../widgets/Note';
import { SelectField } from '../../widgets/SelectField';
import { Text } from '../../widgets/Text';
import { useNow } from '../../widgets/useNow';
import { WalletSwitch } from '../../widgets/WalletSwitch';

/** With whom and when, then how, for whom and why. */
export const CallChoices = ({
  doctor,
  slot,
  checkout: { modes, mode, patient, reason, wallet },
}) => {
  const { t } = useTranslation('teleconsult');
  const format = useFormat();
  const now = useNow();
  const isFinal = slot && !canChange(slot, now);
  const timeAndFee = (
    <Strip
      title={slot ? format.moment(slot.start, now) : t('checkout.startsNow')}
      meta={<Text variant="h2">{formatRupees(doctor.teleFeePaise)}</Text>}
    />
  );

  return (
    <>
      <Card foot={timeAndFee}>
        <DoctorHeading doctor={doctor} now={now} />
      </Card>
      {isFinal && <Callout tone="warn" icon="clock" text={t('checkout.final')} />}
      <ChoiceBar
        label={t('checkout.mode')}
        options={modes.map(value => ({
          value,
          icon: MODE_ICONS[value],
          label: t(`appointments:modes.${value}`),
        }))}
        {...mode}
      />
      <SelectField
        label={t('common:patient.who')}
        text={patient.member && format.nameAndAge(patient.member, now)}
        placeholder={t('common:choose')}
        onPress={patient.open}
      />
      <Field
        multiline
        label={t('checkout.reason')}
        placeholder={t('checkout.reasonExample')}
        maxLength={MAX_REASON_LENGTH}
        {...reason}
      />
      <WalletSwitch {...wallet} />
      <Stack gap="small">
        <EmergencyNote />
        <Note icon="lock" text={t('checkout.private')} />
        {!isFinal && (
          <Note icon="refund" text={t(slot ? 'checkout.refundLater' : 'checkout.refundNow')} />
        )}
      </Stack>
    </>
  );
};
