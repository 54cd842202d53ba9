import { useTranslation } from 'react-i18next';

import { METRIC_KINDS } from '../../../rules/calculators';
import { TabStrip } from '../../widgets/TabStrip';

export const KindTabs = ({ kind, onChange }) => {
  const { t } = useTranslation('calculators');
  const options = METRIC_KINDS.map(value => ({ value, label: t(`kinds.${value}.tab`) }));
  return <TabStrip label={t('title')} options={options} value={kind} onChange={onChange} />;
};
