import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { SCREENS } from '../../screenNames';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { Stack } from '../../widgets/Layout';
import { Awaited, QueryProblem } from '../../widgets/Loaded';
import { pageStyles, scrollBehaviour } from '../../widgets/PageScroll';
import { EntryCard } from './EntryCard';
import { KindTabs } from './KindTabs';
import { TrendCard } from './TrendCard';
import { useHistory } from './useHistory';

export const HistoryPage = ({ navigation, route }) => {
  const { t } = useTranslation('calculators');
  const { member, kind } = route.params;
  const { title, entries, query, hasFetched } = useHistory(member, kind);

  const header = (
    <Stack gap="medium">
      <QueryProblem query={query} />
      {entries.length > 0 && (
        <TrendCard title={t(`kinds.${kind}.tab`)} entries={entries} member={member} />
      )}
    </Stack>
  );
  const none = (
    <EmptyState icon="chart" title={t('history.none')} text={t('history.noneHint')}>
      <Button
        kind="filled"
        label={t('calculate')}
        onPress={() => navigation.popTo(SCREENS.calculators, { kind })}
      />
    </EmptyState>
  );

  return (
    <AppFrame
      title={title}
      toolbar={<KindTabs kind={kind} onChange={chosen => navigation.setParams({ kind: chosen })} />}
    >
      <FlatList
        {...scrollBehaviour}
        key={kind}
        data={entries}
        renderItem={({ item }) => <EntryCard entry={item} member={member} />}
        contentContainerStyle={pageStyles.column}
        ListHeaderComponent={header}
        ListEmptyComponent={hasFetched ? none : <Awaited query={query} />}
      />
    </AppFrame>
  );
};
