import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { liveSharesOf } from '../../../rules/records';
import { colors, radii, spacing } from '../../globalStyles';
import { useThumbnailLoader } from '../../hooks/useThumbnailLoader';
import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';
import { Strip } from '../../widgets/Card';
import { Note } from '../../widgets/Note';
import { RecordRow } from '../../widgets/RecordRow';
import { useMemberOptions } from '../../widgets/useMemberOptions';

/** One row and its slice of the month's card, so that a month of any length is drawn only where it shows. */
export const ListedRecord = memo(({ record, members, now, opensMonth, closesMonth, onOpen }) => {
  const { t } = useTranslation('records');
  const format = useFormat();
  const member = useMemberOptions(members).find(({ value }) => value === record.memberId);
  const ends = liveSharesOf(record, now).map(({ expiresAt }) => Date.parse(expiresAt));

  return (
    <View style={[styles.slice, opensMonth && styles.top, closesMonth && styles.bottom]}>
      {opensMonth && <Strip title={format.monthYear(record.date)} />}
      <RecordRow
        record={record}
        loadThumbnail={useThumbnailLoader()}
        subtitle={dotted(t(`type.${record.type}`), member?.label, format.dayMonth(record.date))}
        onPress={() => onOpen(record.id)}
      >
        {ends.length > 0 && (
          <Note
            icon="share"
            color="info"
            text={t('sharedWith', {
              count: ends.length,
              date: format.dayMonth(Math.max(...ends)).replace(' ', '\u00a0'),
            })}
          />
        )}
      </RecordRow>
    </View>
  );
});

const styles = StyleSheet.create({
  slice: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  top: {
    marginTop: spacing.medium,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  bottom: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
