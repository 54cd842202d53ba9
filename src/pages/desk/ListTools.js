import { ChoiceBar } from '../../widgets/ChoiceBar';
import { Inline, Stack } from '../../widgets/Layout';
import { SearchField } from '../../widgets/SearchField';
import { useIsTablet } from '../../widgets/useIsTablet';

/** A table's filter and search: side by side on a tablet, one above the other on a phone. */
export const ListTools = ({ filter, search }) => {
  const isTablet = useIsTablet();
  const Box = isTablet ? Inline : Stack;
  return (
    <Box gap={isTablet ? 'medium' : 'small'} align="stretch">
      <ChoiceBar {...filter} style={isTablet && { width: 400 }} />
      <SearchField {...search} grow={isTablet} />
    </Box>
  );
};
