import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { LANGUAGES, MAX_NAME_LENGTH } from '../../../rules/accounts';
import { useEditMeMutation } from '../../api/account';
import { useFormat } from '../../localization/useFormat';
import { languagePicked } from '../../reducers/preferences';
import { dotted } from '../../utilities/dotted';
import { Card } from '../../widgets/Card';
import { ChoiceBar } from '../../widgets/ChoiceBar';
import { Field } from '../../widgets/Field';
import { FormSheet } from '../../widgets/FormSheet';
import { Icon } from '../../widgets/Icon';
import { InitialsLeaf, Leaf } from '../../widgets/Leaf';
import { Row } from '../../widgets/Row';
import { Meta, Text } from '../../widgets/Text';
import { useForm } from '../../widgets/useForm';

const NameSheet = ({ user, onClose }) => {
  const { t } = useTranslation('settings');
  const [editMe, { error }] = useEditMeMutation();
  const form = useForm({ name: user.name ?? '' }, ({ name }) => ({
    name: !name.trim() && t('member.nameNeeded'),
  }));
  const save = async values => (await editMe(values)).data && onClose();

  return (
    <FormSheet title={t('yourName')} form={form} problem={error} onSave={save} onClose={onClose}>
      <Field
        autoFocus
        label={t('member.name')}
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_NAME_LENGTH}
        {...form.field('name')}
      />
    </FormSheet>
  );
};

/** Who is signed in, and their language. The operator names staff, so only a patient edits theirs. */
export const ProfileCard = ({ user }) => {
  const { t, i18n } = useTranslation('settings');
  const format = useFormat();
  const dispatch = useDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const isPatient = user.role === 'patient';
  const languages = LANGUAGES.map(value => ({ value, label: t('languageName', { lng: value }) }));

  return (
    <>
      <Card isList>
        <Row
          leading={
            user.name ? (
              <InitialsLeaf name={user.name} size={60} />
            ) : (
              <Leaf icon="person" tone="info" size={60} />
            )
          }
          title={<Text variant="h3">{user.name ?? t('addName')}</Text>}
          subtitle={format.phone(user.phone)}
          trailing={isPatient && <Icon name="edit" color="primaryText" />}
          hasChevron={false}
          onPress={isPatient ? () => setIsEditing(true) : undefined}
        >
          {!isPatient && <Meta>{dotted(t(`roles.${user.role}`), user.partner?.name)}</Meta>}
        </Row>
        <Row
          icon="language"
          title={t('language')}
          trailing={
            <ChoiceBar
              label={t('language')}
              options={languages}
              value={i18n.language}
              onChange={language => dispatch(languagePicked(language))}
              style={{ minWidth: 156 }}
            />
          }
        />
      </Card>
      {isEditing && <NameSheet user={user} onClose={() => setIsEditing(false)} />}
    </>
  );
};
