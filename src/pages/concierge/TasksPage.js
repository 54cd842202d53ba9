import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppFrame } from '../../widgets/AppFrame';
import { ChoiceBar } from '../../widgets/ChoiceBar';
import { Visits } from './Visits';

const VIEWS = ['mine', 'done'];

export const TasksPage = () => {
  const { t } = useTranslation('concierge');
  const [view, setView] = useState('mine');
  const options = VIEWS.map(value => ({ value, label: t(`views.${value}`) }));

  return (
    <AppFrame title={t('tabs.tasks')} subtitle={t('console')}>
      <Visits view={view}>
        <ChoiceBar label={t('views.label')} options={options} value={view} onChange={setView} />
      </Visits>
    </AppFrame>
  );
};
