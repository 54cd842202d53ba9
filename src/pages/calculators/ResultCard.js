import { useTranslation } from 'react-i18next';

import { Callout } from '../../widgets/Callout';
import { Card } from '../../widgets/Card';
import { Icon } from '../../widgets/Icon';
import { Inline, Stack } from '../../widgets/Layout';
import { Note } from '../../widgets/Note';
import { Meta, Text } from '../../widgets/Text';
import { BodyScale } from './BodyScale';
import { EnergyBars } from './EnergyBars';
import { explain, verdictOn } from './explain';
import { showValue } from './forms';

const TONE_ICONS = { success: 'success', info: 'info', warn: 'error' };

const Verdict = ({ verdict: { band, tone, best } }) => {
  const { t } = useTranslation('calculators');
  return (
    <Stack grow>
      <Inline gap="tiny">
        <Icon name={TONE_ICONS[tone]} size={20} color={tone} />
        <Text variant="h3" color={tone}>
          {t(`bands.${band}`)}
        </Text>
      </Inline>
      <Meta>{t('range', { ...best, band: t(`bands.${best.name}`) })}</Meta>
    </Stack>
  );
};

export const ResultCard = ({ result, member }) => {
  const { t } = useTranslation('calculators');
  const { kind, inputs, value } = result;
  const { scale, hasEnergyBars, meaning, caution } = explain(result, member);
  const verdict = verdictOn(result, member);
  const unit = t(`kinds.${kind}.unit`);
  // With no scale to go by, the caution is the main thing to know.
  const Caution = scale ? Note : Callout;

  return (
    <Card title={t(`kinds.${kind}.name`)} meta={verdict && unit}>
      <Inline
        accessible
        role="status"
        aria-live="polite"
        gap="medium"
        align={verdict ? 'center' : 'baseline'}
      >
        <Text variant="display">
          {showValue(result)}
          {kind === 'bodyfat' && '%'}
        </Text>
        {verdict ? <Verdict verdict={verdict} /> : <Meta variant="bodyLarge">{unit}</Meta>}
      </Inline>
      {scale && <BodyScale scale={scale} value={value} />}
      {meaning && <Text variant="meta">{t(`meaning.${kind}`, meaning)}</Text>}
      {hasEnergyBars && <EnergyBars inputs={inputs} />}
      {caution && <Caution text={t(`cautions.${caution}`)} />}
    </Card>
  );
};
