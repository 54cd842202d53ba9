import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../globalStyles';
import { Button } from '../../widgets/Button';
import { Icon } from '../../widgets/Icon';
import { Note } from '../../widgets/Note';
import { PayButton } from '../../widgets/PayButton';
import { ProblemCard } from '../../widgets/ProblemCard';
import { Tap } from '../../widgets/Tap';
import { Meta } from '../../widgets/Text';

/** After these, paying again cannot work. */
const GONE = ['slot_taken', 'slot_started', 'not_found', 'not_bookable', 'doctor_not_available'];

export const PayFooter = ({ checkout: { consent, wallet, problem, guard, pay } }) => {
  const { t } = useTranslation('teleconsult', { keyPrefix: 'checkout' });

  if (GONE.includes(problem?.code))
    return (
      <>
        <ProblemCard problem={problem} />
        <Button kind="filled" label={t('chooseAgain')} onPress={guard.leave} />
      </>
    );

  return (
    <>
      <ProblemCard problem={problem} />
      <Tap
        role="checkbox"
        aria-checked={consent.value}
        onPress={() => consent.onChange(!consent.value)}
        style={styles.consent}
      >
        <Icon
          name={consent.value ? 'boxOn' : 'boxOff'}
          color={consent.value ? 'primaryText' : 'muted'}
        />
        <Meta grow color="ink">
          {t('consent')}
        </Meta>
      </Tap>
      {consent.isMissing && (
        <Note role="alert" icon="error" color="danger" text={t('consentNeeded')} />
      )}
      <PayButton paise={wallet.payablePaise} onPress={pay} />
    </>
  );
};

const styles = StyleSheet.create({
  consent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    borderRadius: radii.control,
  },
});
