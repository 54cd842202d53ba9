import { Stack } from '../../widgets/Layout';
import { useIsTablet } from '../../widgets/useIsTablet';
import { DeskFrame } from './DeskFrame';

/** A desk page that is one table from side to side, under its tools. */
export const TablePage = ({ children }) => (
  <DeskFrame>
    <Stack grow gap="medium" padding="medium" style={useIsTablet() && { padding: 20 }}>
      {children}
    </Stack>
  </DeskFrame>
);
