import { useTranslation } from 'react-i18next';

import { useRecordQuery } from '../../api/records';
import { usePassingFile } from '../../hooks/usePassingFile';
import { usePolling } from '../../hooks/usePolling';
import { useFormat } from '../../localization/useFormat';
import { useServices } from '../../services/ServicesContext';
import { dotted } from '../../utilities/dotted';
import { shownData } from '../../utilities/shownData';
import { AppFrame } from '../../widgets/AppFrame';
import { EmptyState } from '../../widgets/EmptyState';
import { FileViewer } from '../../widgets/FileViewer';
import { Loaded } from '../../widgets/Loaded';
import { Note } from '../../widgets/Note';
import { PageScroll } from '../../widgets/PageScroll';
import { usePatientLabel } from './usePatientLabel';

const Document = ({ recordId, title }) => {
  const { views } = useServices();
  const file = usePassingFile(recordId, 'view');
  if (file.data) return <FileViewer isZoomable file={file.data} label={title} Pdf={views.Pdf} />;
  return (
    <PageScroll>
      <Loaded query={file} />
    </PageScroll>
  );
};

/** A record as staff see it: read-only, and closed as soon as their access ends. */
export const DocumentPage = ({ route: { params } }) => {
  const { t } = useTranslation('records');
  const format = useFormat();
  const labelOf = usePatientLabel();
  const query = useRecordQuery(params.recordId, usePolling());
  const record = shownData(query);
  const title = record?.title ?? t('document.title');

  return (
    <AppFrame
      title={title}
      toolbar={
        record && (
          <Note
            icon="person"
            text={dotted(
              labelOf(record.patient),
              t(`type.${record.type}`),
              format.date(record.date)
            )}
          />
        )
      }
      footer={record && <Note isCentred icon="lock" text={t('document.readOnly')} />}
    >
      {query.error?.status === 404 ? (
        <PageScroll>
          <EmptyState
            icon="lock"
            tone="neutral"
            title={t('document.closedTitle')}
            text={t('document.closedText')}
          />
        </PageScroll>
      ) : (
        <Document recordId={params.recordId} title={title} />
      )}
    </AppFrame>
  );
};
