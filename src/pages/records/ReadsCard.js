import { useTranslation } from 'react-i18next';

import { useRecordReadsQuery } from '../../api/records';
import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';
import { Card } from '../../widgets/Card';
import { Leaf } from '../../widgets/Leaf';
import { Note } from '../../widgets/Note';
import { Row } from '../../widgets/Row';
import { Meta } from '../../widgets/Text';
import { useNow } from '../../widgets/useNow';

/** The record's audit log. */
export const ReadsCard = ({ recordId }) => {
  const { t } = useTranslation('records');
  const format = useFormat();
  const now = useNow();
  const { currentData: reads, error } = useRecordReadsQuery(recordId);
  const whyNone = error ? format.problem(error) : t(reads ? 'reads.none' : 'common:loading');

  return (
    <Card isList title={t('reads.title')}>
      {!reads?.length && (
        <Row>
          <Note icon="seen" text={whyNone} />
        </Row>
      )}
      {reads?.map(({ role, name, partnerName, at, times }, index) => (
        <Row
          key={index}
          leading={<Leaf icon="seen" tone="neutral" size={40} />}
          title={role === 'patient' ? t('reads.you') : (name ?? t('reads.closedAccount'))}
          subtitle={partnerName}
        >
          <Meta>{dotted(format.moment(at, now), times > 1 && t('reads.times', { times }))}</Meta>
        </Row>
      ))}
    </Card>
  );
};
