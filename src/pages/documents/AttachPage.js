import { useTranslation } from 'react-i18next';

import { typesSentBy } from '../../../rules/records';
import { useAppointmentQuery } from '../../api/appointments';
import { useFileSources } from '../../hooks/useFileSources';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useUser } from '../../hooks/useUser';
import { SCREENS } from '../../screenNames';
import { typeFromTitle } from '../../utilities/recordLabels';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { Callout } from '../../widgets/Callout';
import { Card } from '../../widgets/Card';
import { ChipsField } from '../../widgets/ChipsField';
import { DiscardSheet } from '../../widgets/DiscardSheet';
import { FileSources } from '../../widgets/FileSources';
import { PageScroll } from '../../widgets/PageScroll';
import { PickedFile } from '../../widgets/PickedFile';
import { ProblemCard } from '../../widgets/ProblemCard';
import { UploadProgress } from '../../widgets/UploadQueue';
import { SentDocuments } from './SentDocuments';
import { useDocumentDraft } from './useDocumentDraft';

/** Where staff send a report, a prescription or a bill into the Records of a visit's patient. */
export const AttachPage = ({ navigation, route: { params } }) => {
  const { t } = useTranslation('records');
  const { file, type, progress, problem, change, send } = useDocumentDraft(params);
  const guard = useLeaveGuard(Boolean(file));
  const name = useAppointmentQuery(params.appointmentId).data?.member?.name;
  const allowed = typesSentBy(useUser().role);
  const types = allowed.map(value => ({ value, label: t(`type.${value}`) }));
  const typeOf = ({ title }) => allowed.find(each => each === typeFromTitle(title)) ?? type;
  const sources = useFileSources({
    onFiles: ([picked]) => change({ file: picked, type: typeOf(picked) }),
  });

  const footer = file && (
    <>
      <ProblemCard problem={problem} />
      {progress >= 0 && <UploadProgress progress={progress} />}
      <Button kind="filled" icon="send" label={t('attach.send')} onPress={send} />
    </>
  );

  return (
    <AppFrame title={t('attach.title')} footer={footer}>
      <PageScroll>
        <Callout icon="records" title={name && t('attach.for', { name })} text={t('attach.why')} />
        {file ? (
          <>
            <PickedFile
              file={file}
              type={type}
              defaultTitle={t(`untitled.${type}`)}
              onChange={title => change({ file: { ...file, title } })}
              onRemove={() => change({ file: null })}
            />
            <Card>
              <ChipsField
                label={t('form.type')}
                options={types}
                value={type}
                onChange={value => change({ type: value })}
              />
            </Card>
          </>
        ) : (
          <Card>
            <FileSources sources={sources} />
          </Card>
        )}
        <SentDocuments
          appointmentId={params.appointmentId}
          onOpen={recordId => navigation.navigate(SCREENS.document, { recordId })}
        />
      </PageScroll>
      <DiscardSheet guard={guard} />
    </AppFrame>
  );
};
