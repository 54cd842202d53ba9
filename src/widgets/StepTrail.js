import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../globalStyles';
import { Inline } from './Layout';
import { StepMark } from './StepMark';
import { Meta } from './Text';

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

const styles = StyleSheet.create({
  across: { flex: 1, height: 2, backgroundColor: colors.line },
});
