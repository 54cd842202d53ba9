import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Callout } from './Callout';
import { CaptureScreen } from './CaptureScreen';
import { Inline, Stack } from './Layout';
import { ProblemCard } from './ProblemCard';
import { Meta } from './Text';

export const RefusedFiles = ({ files }) =>
  files.map(file => <ProblemCard key={file.id} title={file.name} problem={file} />);

const Trouble = ({ sources: { status, refused = [], onOpenSettings } }) => {
  const { t } = useTranslation('records');
  return (
    <>
      <RefusedFiles files={refused} />
      {['denied', 'failed'].includes(status) && (
        <Callout role="alert" tone="warn" icon="warning" text={t(`sources.${status}`)} />
      )}
      {status === 'denied' && (
        <Button kind="quiet" label={t('common:openSettings')} onPress={onOpenSettings} />
      )}
    </>
  );
};

/** The ways to bring in a file, from `useFileSources`. `isSecondary` leaves the filled button to the page. */
export const FileSources = ({ sources, isSecondary }) => {
  const { t } = useTranslation('records', { keyPrefix: 'sources' });
  return (
    <Stack gap="medium">
      <Trouble sources={sources} />
      {sources.hasCamera && (
        <Button
          kind={isSecondary ? 'outlined' : 'filled'}
          icon="camera"
          label={t('camera')}
          onPress={sources.onCamera}
        />
      )}
      <Inline gap="medium" align="stretch">
        <Stack grow>
          <Button icon="gallery" label={t('gallery')} onPress={sources.onPhotos} />
        </Stack>
        <Stack grow>
          <Button icon="file" label={t('file')} onPress={sources.onDocuments} />
        </Stack>
      </Inline>
      <Meta align="center">{t('limits')}</Meta>
      {sources.isCapturing && (
        <CaptureScreen
          Camera={sources.Camera}
          onDone={sources.onCaptured}
          onOpenSettings={sources.onOpenSettings}
        />
      )}
    </Stack>
  );
};
