import { useTranslation } from 'react-i18next';

import { dotted } from '../utilities/dotted';
import { Inline } from './Layout';
import { StatusTag } from './StatusTag';
import { Text } from './Text';

/** "Telmisartan 40 mg · 15 tablets" */
export const contentsOf = ({ salt, strength, packSize }) =>
  dotted([salt, strength].filter(Boolean).join(' '), packSize);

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
