import { useTranslation } from 'react-i18next';

import { useForm } from '../../widgets/useForm';

export const useRecordForm = ({ title = '', memberId, type, date } = {}) => {
  const { t } = useTranslation('records');
  return useForm({ title, memberId, type, date }, values => ({
    title: !values.title.trim() && t('form.titleNeeded'),
  }));
};
