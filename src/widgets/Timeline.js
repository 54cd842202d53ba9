import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../globalStyles';
import { Inline, Stack } from './Layout';
import { StepMark } from './StepMark';
import { Meta, Text } from './Text';

const INKS = { done: 'ink', current: 'primaryText', next: 'muted', failed: 'danger' };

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
              <Text bold={state !== 'next'} color={INKS[state]}>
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
  down: { flex: 1, width: 2, backgroundColor: colors.line },
  travelled: { backgroundColor: colors.success },
  step: { paddingTop: 2 },
  spaced: { paddingBottom: spacing.large },
});
