import { useTranslation } from 'react-i18next';

import { useFormat } from '../localization/useFormat';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { FormSheet } from './FormSheet';
import { Loaded } from './Loaded';
import { MemberFields } from './MemberFields';
import { Options } from './Options';
import { Sheet } from './Sheet';
import { Meta } from './Text';
import { useForm } from './useForm';

const Details = ({ member: { name, relation, dob, sex }, now, ...sheet }) => {
  const { t } = useTranslation();
  const form = useForm({ name: name ?? '', relation, dob, sex }, values => ({
    name: !values.name.trim() && t('member.nameNeeded'),
    relation: !values.relation && t('member.relationNeeded'),
    dob: !values.dob && t('member.dobNeeded'),
    sex: !values.sex && t('member.sexNeeded'),
  }));

  return (
    <FormSheet form={form} saveLabel={t('patient.saveAndContinue')} {...sheet}>
      <Meta>{t('patient.why')}</Meta>
      <MemberFields form={form} now={now} />
    </FormSheet>
  );
};

/** The steps of a `usePatientChoice`: the family, a member's details, and the offer of their city. */
export const PatientSheet = ({ choice: { member, members, sheet } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { step, now, problem, onClose } = sheet;

  switch (step?.name) {
    case 'list':
      return (
        <Sheet
          isList
          title={t('patient.who')}
          onClose={onClose}
          footer={<Button icon="add" label={t('patient.add')} onPress={sheet.onStartAdding} />}
        >
          <Loaded query={sheet.family}>
            {() => (
              <Options
                label={t('patient.who')}
                options={members.map(each => ({
                  value: each.id,
                  label: format.nameAndAge(each, now),
                  trailing: each.name && t(`relations.${each.relation}`),
                }))}
                value={member.id}
                onChange={id => sheet.onChoose(members.find(each => each.id === id))}
              />
            )}
          </Loaded>
        </Sheet>
      );
    case 'add':
      return (
        <Details
          title={t('patient.add')}
          member={{}}
          now={now}
          problem={problem}
          onSave={sheet.onAdd}
          onClose={onClose}
        />
      );
    case 'introduce':
      return (
        <Details
          title={t('patient.details')}
          member={member}
          now={now}
          problem={problem}
          onSave={sheet.onIntroduce}
          onClose={onClose}
        />
      );
    case 'city':
      return (
        <ConfirmSheet
          title={t('patient.livesIn', { name: format.firstName(member), city: step.home.name })}
          text={t('patient.switchWhy')}
          confirmLabel={t('patient.switchTo', { city: step.home.name })}
          cancelLabel={t('patient.stay')}
          problem={problem}
          onConfirm={sheet.onSwitchCity}
          onClose={onClose}
        />
      );
    default:
      return null;
  }
};
