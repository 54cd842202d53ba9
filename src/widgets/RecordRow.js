import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../localization/useFormat';
import { dotted } from '../utilities/dotted';
import { RecordThumbnail } from './RecordThumbnail';
import { Row } from './Row';

// A row that is only scrolled past fetches nothing.
const THUMBNAIL_DELAY_MS = 120;

const useThumbnail = (record, load) => {
  const [uri, setUri] = useState(null);
  useEffect(() => {
    if (!load || !record.hasPreview) return undefined;
    const timer = setTimeout(() => load(record).then(setUri), THUMBNAIL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [record, load]);
  return uri;
};

/** A record in a list. `loadThumbnail(record)` gives its picture's uri; the rest is Row's. */
export const RecordRow = ({ record, loadThumbnail, ...row }) => {
  const { t } = useTranslation('records');
  const format = useFormat();
  const uri = useThumbnail(record, loadThumbnail);

  return (
    <Row
      {...row}
      leading={<RecordThumbnail uri={uri} type={record.type} />}
      title={record.title}
      subtitle={row.subtitle ?? dotted(t(`type.${record.type}`), format.date(record.date))}
    />
  );
};
