import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePatientChoice } from '../../hooks/usePatientChoice';
import { useFormat } from '../../localization/useFormat';
import { SCREENS } from '../../screenNames';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { Callout } from '../../widgets/Callout';
import { QueryProblem } from '../../widgets/Loaded';
import { Note } from '../../widgets/Note';
import { PageScroll } from '../../widgets/PageScroll';
import { PatientSheet } from '../../widgets/PatientSheet';
import { ProblemCard } from '../../widgets/ProblemCard';
import { useIsOnline } from '../../widgets/useIsOnline';
import { CalculatorForm } from './CalculatorForm';
import { KindTabs } from './KindTabs';
import { ResultCard } from './ResultCard';
import { TrendCard } from './TrendCard';
import { useCalculator } from './useCalculator';
import { useHistory } from './useHistory';

// A new result scrolls into view, under this much of the form that gave it.
const FORM_LEFT_IN_VIEW = 260;

const Save = ({ form: { member, isSaved, save } }) => {
  const { t } = useTranslation('calculators');
  const name = useFormat().firstName(member);
  const isOnline = useIsOnline();

  if (!isSaved) return <Button kind="filled" label={t('saveFor', { name })} onPress={save} />;
  return (
    <Callout
      role="status"
      aria-live="polite"
      tone="success"
      icon="success"
      title={t('savedFor', { name })}
      text={!isOnline && t('savedOffline')}
    />
  );
};

export const CalculatorsPage = ({ navigation, route }) => {
  const { t } = useTranslation('calculators');
  const kind = route.params?.kind ?? 'bmi';
  const choice = usePatientChoice({ offersCity: false });
  const { member } = choice;
  const history = useHistory(member, kind);
  const form = useCalculator(kind, choice, history.all);
  const { result } = form;
  const page = useRef(null);

  const reveal = ({ nativeEvent: { layout } }) =>
    page.current?.scrollTo({ y: Math.max(0, layout.y - FORM_LEFT_IN_VIEW) });

  return (
    <AppFrame
      title={t('title')}
      toolbar={<KindTabs kind={kind} onChange={chosen => navigation.setParams({ kind: chosen })} />}
      footer={result && member && <Save form={form} />}
    >
      <PageScroll key={kind} ref={page}>
        <CalculatorForm kind={kind} form={form} />
        {form.isIncomplete && <Note icon="up" color="danger" text={t('errors.above')} />}
        <ProblemCard problem={form.isImpossible && { code: 'impossible_result' }} />
        <Button
          kind={result ? 'outlined' : 'filled'}
          label={t('calculate')}
          onPress={form.submit}
        />
        {result ? (
          <View onLayout={reveal}>
            <ResultCard result={result} member={member} />
          </View>
        ) : (
          <Callout
            icon="calculator"
            title={t(`kinds.${kind}.name`)}
            text={t(`kinds.${kind}.about`)}
          />
        )}
        <QueryProblem query={history.query} />
        {history.entries.length > 0 && (
          <TrendCard
            title={history.title}
            entries={history.entries}
            member={member}
            onOpen={() => navigation.navigate(SCREENS.metricHistory, { member, kind })}
          />
        )}
        <Note isCentred text={t('estimate')} />
      </PageScroll>
      <PatientSheet choice={choice} />
    </AppFrame>
  );
};
