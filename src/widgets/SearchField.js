import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_SEARCH_LENGTH } from '../../rules/limits';
import { spacing } from '../globalStyles';
import { Field } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export const SearchField = ({ label, value, onChange, ...field }) => {
  const { t } = useTranslation();
  return (
    <Field
      isLabelHidden
      label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color="muted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            color="muted"
            label={t('clearSearch')}
            style={styles.clear}
            onPress={() => onChange('')}
          />
        )
      }
      {...field}
    />
  );
};

const styles = StyleSheet.create({
  clear: { marginRight: -spacing.small },
});
