import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../globalStyles';
import { formatRupees } from '../localization/formatRupees';
import { useFormat } from '../localization/useFormat';
import { dotted } from '../utilities/dotted';
import { Button } from './Button';
import { Card } from './Card';
import { Inline, Stack } from './Layout';
import { InitialsLeaf } from './Leaf';
import { StatusTag } from './StatusTag';
import { Tap } from './Tap';
import { Meta, Text } from './Text';
import { useIsOnline } from './useIsOnline';

const Perk = ({ doctor: { availableNow, cashbackPaise, partner }, isRemote }) => {
  const { t } = useTranslation('booking');

  if (isRemote)
    return (
      availableNow && <StatusTag tone="success" icon="instant" label={t('doctor.availableNow')} />
    );
  if (!partner.offer) return <StatusTag tone="warn" label={t('common:price.offerUnavailable')} />;
  const label = t('cashback', { amount: formatRupees(cashbackPaise) });
  return cashbackPaise > 0 && <StatusTag tone="success" label={label} />;
};

/** A doctor in a list, with the fee and the next free slot for a `mode`: in_person or tele. */
export const DoctorCard = ({ doctor, mode, now, onPress }) => {
  const { t } = useTranslation('booking', { keyPrefix: 'doctor' });
  const format = useFormat();
  const { name, specialty, qualifications, partner, distanceKm, nextSlot } = doctor;
  const isOnline = useIsOnline();
  const isRemote = (mode === 'tele' && doctor.teleEnabled) || !partner;
  const label = t(nextSlot ? 'book' : 'view');

  return (
    <Card isList>
      <Tap onPress={onPress} style={styles.who}>
        <InitialsLeaf name={name} />
        <Stack grow>
          <Text variant="h3">{name}</Text>
          <Meta color="ink">{dotted(format.specialty(specialty), qualifications)}</Meta>
          {!isRemote && (
            <Meta>{dotted(partner.name, distanceKm != null && format.km(distanceKm))}</Meta>
          )}
          <Inline wrap style={styles.fee}>
            <Text variant="h3">
              {formatRupees(isRemote ? doctor.teleFeePaise : doctor.feePaise)}
            </Text>
            <Perk doctor={doctor} isRemote={isRemote} />
          </Inline>
        </Stack>
      </Tap>
      <Inline style={styles.foot}>
        <Stack grow>
          <Text variant="caption" color="muted">
            {t('nextSlot')}
          </Text>
          <Text bold>{nextSlot ? format.moment(nextSlot.start, now) : t('noSlot')}</Text>
        </Stack>
        <Button
          label={label}
          aria-label={`${label}, ${name}`}
          onPress={onPress}
          disabled={!isOnline}
          style={styles.action}
        />
      </Inline>
    </Card>
  );
};

const styles = StyleSheet.create({
  who: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.medium,
    padding: spacing.medium,
  },
  fee: { marginTop: spacing.tiny, rowGap: spacing.tiny },
  foot: {
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    backgroundColor: colors.zebra,
  },
  action: { minWidth: 104 },
});
