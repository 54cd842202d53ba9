import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { LANGUAGES } from '../../../rules/accounts';
import { languagePicked } from '../../reducers/preferences';
import { Button } from '../../widgets/Button';

/** Each in its own script, for someone whose phone was set up in a language they do not read. */
export const OtherLanguages = () => {
  const { t, i18n } = useTranslation('settings');
  const dispatch = useDispatch();

  return LANGUAGES.filter(language => language !== i18n.language).map(language => (
    <Button
      key={language}
      kind="link"
      icon="language"
      label={t('languageName', { lng: language })}
      onPress={() => dispatch(languagePicked(language))}
    />
  ));
};
