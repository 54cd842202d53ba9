import { useUser } from '../../hooks/useUser';
import { Stack } from '../../widgets/Layout';
import { PartnerFrame } from '../../widgets/PartnerFrame';
import { useIsTablet } from '../../widgets/useIsTablet';

/** A desk page that is one table from side to side, under its tools. */
export const TablePage = ({ children }) => (
  <PartnerFrame partner={useUser().partner}>
    <Stack grow gap="medium" padding="medium" style={useIsTablet() && { padding: 20 }}>
      {children}
    </Stack>
  </PartnerFrame>
);
