import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../localization/useFormat';
import { SCREENS } from '../../screenNames';
import { Card } from '../../widgets/Card';
import { recordIconOf } from '../../widgets/iconNames';
import { Row } from '../../widgets/Row';

/** What staff attached. Only its type shows here: its title and pages are behind the app lock. */
export const Documents = ({ documents, now }) => {
  const { t } = useTranslation('appointments');
  const format = useFormat();
  const { navigate } = useNavigation();

  return (
    <Card isList title={t('documents.title')} meta={t('documents.kept')}>
      {documents.map(({ id: recordId, type, createdAt }) => (
        <Row
          key={recordId}
          icon={recordIconOf(type)}
          title={t(`records:untitled.${type}`)}
          trailing={format.relativeDay(createdAt, now)}
          onPress={() => navigate(SCREENS.record, { recordId })}
        />
      ))}
    </Card>
  );
};
