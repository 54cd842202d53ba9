import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useDeleteMetricMutation } from '../../api/metrics';
import { useFormat } from '../../localization/useFormat';
import { metricDropped } from '../../reducers/unsentMetrics';
import { dotted } from '../../utilities/dotted';
import { Card } from '../../widgets/Card';
import { ConfirmSheet } from '../../widgets/ConfirmSheet';
import { IconButton } from '../../widgets/IconButton';
import { Inline, Stack } from '../../widgets/Layout';
import { Note } from '../../widgets/Note';
import { ProblemCard } from '../../widgets/ProblemCard';
import { StatusTag } from '../../widgets/StatusTag';
import { Meta, Text } from '../../widgets/Text';
import { verdictOn } from './explain';
import { activityOf, showValue, UNITS } from './forms';

const Inputs = ({ inputs }) => {
  const { t } = useTranslation('calculators');
  const activity = activityOf(inputs.activityFactor);
  const measurements = Object.keys(UNITS)
    .filter(name => name in inputs)
    .map(name => [t(`fields.${name}`), inputs[name], t(`units.${UNITS[name]}`)].join('\u00a0'));
  return <Meta>{dotted(...measurements, activity && t(`activity.${activity}.name`))}</Meta>;
};

const DeleteSheet = ({ entry: { id, isUnsent }, named, onClose }) => {
  const { t } = useTranslation('calculators');
  const dispatch = useDispatch();
  const [deleteMetric, { error }] = useDeleteMetricMutation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('history.deleteTitle')}
      text={t('history.deleteText', named)}
      confirmLabel={t('delete')}
      problem={error}
      onConfirm={() => (isUnsent ? dispatch(metricDropped({ id })) : deleteMetric({ id }))}
      onClose={onClose}
    />
  );
};

export const EntryCard = ({ entry, member }) => {
  const { t } = useTranslation('calculators');
  const format = useFormat();
  const [isDeleting, setIsDeleting] = useState(false);
  const { inputs, createdAt, isUnsent, problem } = entry;
  const verdict = verdictOn(entry, member);
  const named = { value: showValue(entry), date: format.date(createdAt) };

  return (
    <Card title={named.date} meta={format.time(createdAt)}>
      <Inline>
        <Stack grow accessible gap="tiny">
          <Inline wrap>
            <Text variant="h2">{named.value}</Text>
            <Meta>{t(`kinds.${entry.kind}.unit`)}</Meta>
            {verdict && <StatusTag tone={verdict.tone} label={t(`bands.${verdict.band}`)} />}
          </Inline>
          <Inputs inputs={inputs} />
          {isUnsent && !problem && <Note icon="unsent" color="info" text={t('history.waiting')} />}
        </Stack>
        <IconButton
          icon="delete"
          color="muted"
          label={t('history.deleteEntry', named)}
          onPress={() => setIsDeleting(true)}
        />
      </Inline>
      <ProblemCard problem={problem} />
      {isDeleting && (
        <DeleteSheet entry={entry} named={named} onClose={() => setIsDeleting(false)} />
      )}
    </Card>
  );
};
