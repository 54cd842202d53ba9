import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../globalStyles';
import { useFormat } from '../localization/useFormat';
import { dotted } from '../utilities/dotted';
import { sizeLabel } from '../utilities/recordLabels';
import { Button } from './Button';
import { cardStyles } from './Card';
import { ConfirmSheet } from './ConfirmSheet';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import { Meta, Text } from './Text';

const STATES = {
  sending: { icon: 'unsent', ink: 'info', fill: 'surface' },
  waiting: { icon: 'unsynced', ink: 'warn', fill: 'surface' },
  failed: { icon: 'error', ink: 'danger', fill: 'dangerSoft' },
};

const stateOf = problem => {
  if (!problem) return 'sending';
  return problem.code === 'offline' ? 'waiting' : 'failed';
};

export const UploadProgress = ({ progress }) => {
  const { t } = useTranslation('records');
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('queue.sending')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
};

const Upload = ({ upload, onRetry, onRemove }) => {
  const { t } = useTranslation('records');
  const format = useFormat();
  const { fields, sizeBytes, progress, problem } = upload;
  const [isAsking, setIsAsking] = useState(false);
  const state = stateOf(problem);
  const { icon, ink, fill } = STATES[state];

  return (
    <Stack gap="tiny" style={[cardStyles.card, styles.card, { backgroundColor: colors[fill] }]}>
      <Inline>
        <Icon name={icon} color={ink} />
        <Stack grow aria-live="polite">
          <Text bold color={ink}>
            {t(`queue.${state}`)}
          </Text>
          <Meta color="ink">{dotted(fields.title, sizeLabel(sizeBytes))}</Meta>
        </Stack>
        {problem && (
          <Button
            kind={state === 'failed' ? 'danger' : 'quiet'}
            label={t('common:retry')}
            onPress={() => onRetry(upload)}
          />
        )}
        <IconButton
          icon="close"
          label={t('queue.remove', { title: fields.title })}
          style={styles.remove}
          onPress={() => setIsAsking(true)}
        />
      </Inline>
      {state === 'sending' && <UploadProgress progress={progress} />}
      {state === 'failed' && (
        <Meta color="ink">
          {problem.code === 'not_found' ? t('queue.orphaned') : format.problem(problem)}
        </Meta>
      )}
      {isAsking && (
        <ConfirmSheet
          isDestructive
          title={t('queue.removeTitle')}
          text={t('queue.removeText', { title: fields.title })}
          confirmLabel={t('common:remove')}
          onConfirm={() => onRemove(upload)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Stack>
  );
};

/** The files that the server does not have yet, each with its progress or its reason. */
export const UploadQueue = ({ uploads, ...events }) =>
  uploads.map(upload => <Upload key={upload.id} upload={upload} {...events} />);

const styles = StyleSheet.create({
  card: { padding: spacing.medium },
  remove: { marginHorizontal: -spacing.small },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.badge,
    backgroundColor: colors.disabled,
  },
  done: { height: '100%', backgroundColor: colors.primary },
});
