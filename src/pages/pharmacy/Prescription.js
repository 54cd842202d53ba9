import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRecordQuery } from '../../api/records';
import { usePassingFile } from '../../hooks/usePassingFile';
import { useFormat } from '../../localization/useFormat';
import { SCREENS } from '../../screenNames';
import { Button } from '../../widgets/Button';
import { RecordThumbnail } from '../../widgets/RecordThumbnail';
import { Row } from '../../widgets/Row';
import { Meta } from '../../widgets/Text';

/** The one record that a pharmacy can open, for as long as it may. */
export const Prescription = ({ recordId }) => {
  const { t } = useTranslation('pharmacy', { keyPrefix: 'prescription' });
  const format = useFormat();
  const navigation = useNavigation();
  const { data: record, error } = useRecordQuery(recordId);
  const thumbnail = usePassingFile(recordId, 'thumbnail');
  if (error?.status === 404) return <Row icon="lock" title={t('title')} subtitle={t('closed')} />;

  const open = () => navigation.navigate(SCREENS.document, { recordId });
  return (
    <Row
      leading={<RecordThumbnail uri={thumbnail.data?.uri} type="prescription" size={60} />}
      title={t('title')}
      subtitle={record?.title}
      trailing={<Button label={t('open')} aria-label={t('openLabel')} onPress={open} />}
    >
      <Meta>{record && format.date(record.date)}</Meta>
    </Row>
  );
};
