import { useTranslation } from 'react-i18next';

import { Inline } from './Layout';
import { StatusTag } from './StatusTag';
import { Text } from './Text';

/** A medicine's name, marked Rx unless anyone may buy it. */
export const MedicineName = ({ medicine: { name, sale }, ...text }) => {
  const { t } = useTranslation('medicines');
  return (
    <Inline wrap>
      <Text {...text}>{name}</Text>
      {sale !== 'otc' && (
        <Inline>
          <StatusTag tone="info" label={t('rx')} />
        </Inline>
      )}
    </Inline>
  );
};
