import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ORDER_STAGES } from '../../../rules/orders';
import { ChoiceBar } from '../../widgets/ChoiceBar';
import { Inline, Stack } from '../../widgets/Layout';
import { SearchField } from '../../widgets/SearchField';

/** The stages with their counts, and the search beside them if there is room. */
export const OrderFilters = ({ counts, stage, search, onStage, onSearch }) => {
  const { t } = useTranslation('pharmacy');
  const options = [undefined, ...Object.keys(ORDER_STAGES)].map(value => {
    const name = value ?? 'all';
    return { value, label: t(`stages.${name}`) + (counts ? ` (${counts[name]})` : '') };
  });

  return (
    <Inline wrap gap="medium" align="stretch">
      <ChoiceBar
        label={t('show')}
        options={options}
        value={stage}
        onChange={onStage}
        style={styles.stages}
      />
      <Stack style={styles.search}>
        <SearchField label={t('search')} value={search} onChange={onSearch} />
      </Stack>
    </Inline>
  );
};

const styles = StyleSheet.create({
  stages: { flexGrow: 1, flexShrink: 1, flexBasis: 380 },
  search: { flexGrow: 1, flexBasis: 220 },
});
