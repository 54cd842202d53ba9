import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findRecords } from '../utilities/findRecords';
import { Card } from './Card';
import { FileSources } from './FileSources';
import { Loaded } from './Loaded';
import { LockedNotice } from './LockedNotice';
import { Note } from './Note';
import { RecordRow } from './RecordRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { StatusTag } from './StatusTag';
import { UploadQueue } from './UploadQueue';

const SEARCHABLE_ABOVE = 5;
const MOST_LISTED = 40;

const Choices = ({ records, chosenId, sheet: { filter, loadThumbnail, onChoose } }) => {
  const { t } = useTranslation('records');
  const [search, setSearch] = useState('');
  const matches = findRecords(records, { ...filter, search });

  return (
    <>
      {(search !== '' || matches.length > SEARCHABLE_ABOVE) && (
        <SearchField label={t('search')} value={search} onChange={setSearch} />
      )}
      {matches.length === 0 ? (
        <Note text={t(search ? 'noMatch.title' : 'choice.none')} />
      ) : (
        <Card isList>
          {matches.slice(0, MOST_LISTED).map(record => (
            <RecordRow
              key={record.id}
              record={record}
              loadThumbnail={loadThumbnail}
              hasChevron={record.id !== chosenId}
              trailing={
                record.id === chosenId && (
                  <StatusTag tone="success" icon="check" label={t('choice.chosen')} />
                )
              }
              onPress={() => onChoose(record)}
            />
          ))}
        </Card>
      )}
      {matches.length > MOST_LISTED && <Note text={t('choice.more')} />}
    </>
  );
};

/** The picker of a `useRecordChoice`, shown after its `open()`. */
export const RecordSheet = ({ choice: { sheet }, title, chosenId }) => {
  const { t } = useTranslation('records');
  const { isOpen, lock, records, queue, sources, onClose } = sheet;
  if (!isOpen) return null;

  return (
    <Sheet
      title={title ?? t('choice.title')}
      footer={!lock.isLocked && <FileSources sources={sources} />}
      onClose={onClose}
    >
      {lock.isLocked ? (
        <LockedNotice onUnlock={lock.unlock} />
      ) : (
        <>
          <UploadQueue {...queue} />
          <Loaded query={records}>
            {all => <Choices records={all} chosenId={chosenId} sheet={sheet} />}
          </Loaded>
        </>
      )}
    </Sheet>
  );
};
