import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { indiaDate } from '../../../rules/time';
import { queueUpload } from '../../actions/queueUpload';
import { useMembersQuery } from '../../api/members';
import { useFileSources } from '../../hooks/useFileSources';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { typeFromTitle } from '../../utilities/recordLabels';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { DiscardSheet } from '../../widgets/DiscardSheet';
import { FileSources, RefusedFiles } from '../../widgets/FileSources';
import { Stack } from '../../widgets/Layout';
import { PageScroll } from '../../widgets/PageScroll';
import { PickedFile } from '../../widgets/PickedFile';
import { useForm } from '../../widgets/useForm';
import { useNow } from '../../widgets/useNow';
import { RecordFields } from './RecordFields';

/** Labels the files that were just picked, and queues them. It needs no connection. */
export const UploadPage = ({ route: { params } }) => {
  const { t } = useTranslation('records');
  const dispatch = useDispatch();
  const { data: members } = useMembersQuery();
  const [files, setFiles] = useState(params.files);
  const [refused, setRefused] = useState(params.refused);
  const guard = useLeaveGuard(files.length > 0);
  const sources = useFileSources({
    multiple: true,
    onFiles: more => setFiles(current => [...current, ...more]),
  });
  const form = useForm({
    memberId: params.memberId ?? members?.[0].id,
    type: params.type ?? typeFromTitle(files[0]?.title ?? '') ?? 'prescription',
    date: indiaDate(useNow()),
  });

  // The pages of one paper would otherwise all get the same name.
  const untitled = files.filter(({ title }) => !title.trim());
  const defaultTitleOf = file => {
    const name = t(`untitled.${form.values.type}`);
    return untitled.length > 1 ? `${name} ${untitled.indexOf(file) + 1}` : name;
  };

  const save = async () => {
    const unkept = [];
    for (const file of files) {
      const title = file.title.trim() || defaultTitleOf(file);
      if (!(await dispatch(queueUpload(file, { ...form.values, title })))) unkept.push(file);
    }
    if (unkept.length === 0) return guard.leave();
    setFiles(unkept);
    return setRefused(unkept.map(file => ({ ...file, code: 'file_unreadable' })));
  };

  return (
    <AppFrame
      title={t('form.heading')}
      footer={
        members &&
        files.length > 0 && (
          <Button kind="filled" label={t('form.save', { count: files.length })} onPress={save} />
        )
      }
    >
      <PageScroll>
        <RefusedFiles files={refused} />
        {files.map(file => (
          <PickedFile
            key={file.id}
            file={file}
            type={form.values.type}
            defaultTitle={defaultTitleOf(file)}
            onChange={title =>
              setFiles(files.map(each => (each === file ? { ...file, title } : each)))
            }
            onRemove={() => setFiles(files.filter(each => each !== file))}
          />
        ))}
        <Card>
          <Stack gap="medium">
            <RecordFields form={form} />
          </Stack>
        </Card>
        <Card title={t('form.more')}>
          <FileSources isSecondary sources={sources} />
        </Card>
      </PageScroll>
      <DiscardSheet guard={guard} />
    </AppFrame>
  );
};
