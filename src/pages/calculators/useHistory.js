import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useMetricsQuery } from '../../api/metrics';
import { useFormat } from '../../localization/useFormat';
import { selectHasFetchedMetrics, selectMetricsOf } from '../../selectors/metrics';

/** A member's results from the phone's copy, latest first: `all` of them, and the `entries` of one kind. */
export const useHistory = (member, kind) => {
  const { t } = useTranslation('calculators', { keyPrefix: 'history' });
  const format = useFormat();
  const all = useSelector(state => selectMetricsOf(state, member?.id));

  return {
    query: useMetricsQuery(),
    hasFetched: useSelector(selectHasFetchedMetrics),
    title: member?.name ? t('title', { name: format.firstName(member) }) : t('own'),
    all,
    entries: all.filter(entry => entry.kind === kind),
  };
};
