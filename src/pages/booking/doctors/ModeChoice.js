import { useTranslation } from 'react-i18next';

import { TELE_MODES } from '../../../../rules/teleconsults';
import { formatRupees } from '../../../localization/formatRupees';
import { Amounts } from '../../../widgets/Amounts';
import { ChoiceBar } from '../../../widgets/ChoiceBar';

export const modesOffered = ({ partner, teleEnabled }) => [
  ...(partner ? ['in_person'] : []),
  ...(teleEnabled ? TELE_MODES : []),
];

/** The ways to see a doctor, each with its fee. With no calls on offer there is only the fee. */
export const ModeChoice = ({ doctor, mode, onChange }) => {
  const { t } = useTranslation('booking');
  const options = modesOffered(doctor).map(value => ({
    value,
    label: t(`modes.${value}`),
    amount: formatRupees(value === 'in_person' ? doctor.feePaise : doctor.teleFeePaise),
  }));

  return doctor.teleEnabled ? (
    <ChoiceBar label={t('doctor.mode')} options={options} value={mode} onChange={onChange} />
  ) : (
    <Amounts lines={[{ label: t('doctor.fee'), amount: options[0].amount, variant: 'h3' }]} />
  );
};
