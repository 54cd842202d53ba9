import { useTranslation } from 'react-i18next';

import { StepTrail } from '../../../widgets/StepTrail';

const STEPS = ['test', 'lab', 'time'];

export const LabSteps = ({ step }) => {
  const { t } = useTranslation('booking', { keyPrefix: 'labs.steps' });
  return <StepTrail labels={STEPS.map(each => t(each))} current={STEPS.indexOf(step)} />;
};
