import { StyleSheet } from 'react-native';

import { ChoiceBar } from './ChoiceBar';
import { Inline, Stack } from './Layout';
import { SearchField } from './SearchField';

/** A table's filter and search, side by side where there is room. */
export const ListTools = ({ filter, search }) => (
  <Inline wrap align="stretch">
    <ChoiceBar {...filter} style={styles.filter} />
    <Stack style={styles.search}>
      <SearchField {...search} />
    </Stack>
  </Inline>
);

const styles = StyleSheet.create({
  filter: { flexBasis: 380, flexGrow: 1, flexShrink: 1 },
  search: { flexBasis: 200, flexGrow: 9 },
});
