import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { DAY, indiaDate, msUntil } from '../../../rules/time';
import { useFormat } from '../../localization/useFormat';
import { Card } from '../../widgets/Card';
import { Row } from '../../widgets/Row';
import { Text } from '../../widgets/Text';
import { useNow } from '../../widgets/useNow';
import { verdictOn } from './explain';
import { showValue } from './forms';
import { TrendChart } from './TrendChart';

const MOST_POINTS = 5;
const DIRECTIONS = { 1: 'up', 0: 'same', '-1': 'down' };

const PastEntriesLink = ({ onPress }) => {
  const { t } = useTranslation('calculators');
  return (
    <>
      <Divider bold />
      <Row onPress={onPress}>
        <Text bold color="primaryText">
          {t('history.see')}
        </Text>
      </Row>
    </>
  );
};

/** The chart of the latest few `entries`, which are of one kind and latest first. */
export const TrendCard = ({ title, entries, member, onOpen }) => {
  const { t } = useTranslation('calculators');
  const format = useFormat();
  const now = useNow();
  const shown = entries.slice(0, MOST_POINTS).reverse();
  const [first, last] = [shown[0], shown.at(-1)];

  const dayOf = ({ createdAt }) => {
    if (indiaDate(createdAt) === indiaDate(now)) return t('today');
    const isLongAgo = msUntil(now, createdAt) > 360 * DAY;
    return isLongAgo ? indiaDate(createdAt).slice(0, 4) : format.dayMonth(createdAt);
  };
  const change = last.value - first.value;
  const trend = t(`history.${DIRECTIONS[Math.sign(change)]}`, {
    change: showValue({ ...last, value: Math.abs(change) }),
    since: dayOf(first) === t('today') ? format.time(first.createdAt) : dayOf(first),
  });
  const best = verdictOn(last, member)?.best;

  return (
    <Card
      title={title}
      meta={shown.length > 1 && trend}
      foot={onOpen && <PastEntriesLink onPress={onOpen} />}
    >
      <TrendChart
        points={shown.map(entry => ({
          value: entry.value,
          figure: showValue(entry),
          day: dayOf(entry),
        }))}
        band={best && { ...best, label: t('range', { ...best, band: t(`bands.${best.name}`) }) }}
      />
    </Card>
  );
};
