import { useTranslation } from 'react-i18next';

import { EMERGENCY_NUMBER } from '../../rules/teleconsults';
import { Note } from './Note';

/** Every teleconsult screen says this. */
export const EmergencyNote = props => {
  const { t } = useTranslation('teleconsult');
  return <Note icon="warning" text={t('emergency', { number: EMERGENCY_NUMBER })} {...props} />;
};
