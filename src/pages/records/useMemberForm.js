import { useTranslation } from 'react-i18next';

import { HEIGHT_CM } from '../../../rules/members';
import { readDecimal, readMobile } from '../../../rules/typed';
import { useFormat } from '../../localization/useFormat';
import { useForm } from '../../widgets/useForm';

const isHeight = cm => cm >= HEIGHT_CM.min && cm <= HEIGHT_CM.max;

/** What the server takes, from what was typed. A field left blank is cleared. */
export const memberFrom = ({ heightCm, phone, allergies, ...values }) => ({
  ...values,
  heightCm: readDecimal(heightCm),
  phone: readMobile(phone),
  allergies: allergies.trim() || null,
});

export const useMemberForm = ({
  name,
  relation,
  dob,
  sex,
  heightCm,
  cityId = null,
  phone,
  allergies,
} = {}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const typed = {
    name: name ?? '',
    heightCm: String(heightCm ?? ''),
    phone: phone?.slice(-10) ?? '',
    allergies: allergies ?? '',
  };

  return useForm({ ...typed, relation, dob, sex, cityId }, values => ({
    name: !values.name.trim() && t('member.nameNeeded'),
    relation: !values.relation && t('member.relationNeeded'),
    heightCm:
      values.heightCm.trim() &&
      !isHeight(readDecimal(values.heightCm)) &&
      t('members:heightWrong', HEIGHT_CM),
    phone:
      values.phone.trim() && !readMobile(values.phone) && format.problem({ code: 'bad_phone' }),
  }));
};
