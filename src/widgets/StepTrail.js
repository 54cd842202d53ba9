import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../globalStyles';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Meta, Text } from './Text';

const LOOKS = {
  done: { fill: 'success', icon: 'check', ink: 'ink' },
  current: { fill: 'primary', ink: 'primaryText' },
  next: { fill: 'surface', ink: 'muted' },
  failed: { fill: 'danger', icon: 'close', ink: 'danger' },
};

/** A step's circle. `state` is done, current, next or failed. */
export const StepMark = ({ number, state }) => {
  const { t } = useTranslation();
  const { fill, icon } = LOOKS[state];
  const isNext = state === 'next';
  return (
    <View
      accessible
      role="img"
      aria-label={t(`steps.${state}`)}
      style={[styles.mark, isNext && styles.outlined, { backgroundColor: colors[fill] }]}
    >
      {icon ? (
        <Icon name={icon} size={16} color="surface" />
      ) : (
        <Text variant="meta" bold color={isNext ? 'muted' : 'surface'} allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
};

/** The steps of a flow, across. `current` counts from 0. */
export const StepTrail = ({ labels, current }) => (
  <Inline>
    {labels.map((label, index) => (
      <Fragment key={label}>
        {index > 0 && <View style={styles.across} />}
        <StepMark
          number={index + 1}
          state={['done', 'current', 'next'][Math.sign(index - current) + 1]}
        />
        <Meta bold={index === current} color={index === current ? 'ink' : 'muted'}>
          {label}
        </Meta>
      </Fragment>
    ))}
  </Inline>
);

/** What has happened and what is to come, down the page, from `[{ state, title, note?, time? }]`. */
export const Timeline = ({ steps }) => (
  <View>
    {steps.map(({ state, title, note, time }, index) => {
      const isLast = index === steps.length - 1;
      return (
        <Inline key={index} gap="medium" align="stretch">
          <Stack align="center">
            <StepMark number={index + 1} state={state} />
            {!isLast && <View style={[styles.down, state === 'done' && styles.travelled]} />}
          </Stack>
          <Stack grow style={[styles.step, !isLast && styles.spaced]}>
            <Inline align="flex-start" justify="space-between">
              <Text bold={state !== 'next'} color={LOOKS[state].ink}>
                {title}
              </Text>
              <Meta align="right">{time}</Meta>
            </Inline>
            <Meta>{note}</Meta>
          </Stack>
        </Inline>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', width: 26, height: 26, borderRadius: 13 },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  across: { flex: 1, height: 2, backgroundColor: colors.line },
  down: { flex: 1, width: 2, backgroundColor: colors.line },
  travelled: { backgroundColor: colors.success },
  step: { paddingTop: 2 },
  spaced: { paddingBottom: spacing.large },
});
