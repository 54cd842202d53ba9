import { StyleSheet, View } from 'react-native';
import { CodeField, Cursor } from 'react-native-confirmation-code-field';

import { CODE } from '../../rules/accounts';
import { withLatinDigits } from '../../rules/typed';
import { fieldStyles } from './Field';
import { Labelled } from './Labelled';
import { Text } from './Text';

/** A one-time code, which the phone can fill in from its messages. */
export const CodeCells = ({ label, value, error, onChange }) => (
  <Labelled error={error}>
    <CodeField
      autoFocus
      aria-label={label}
      autoComplete="one-time-code"
      inputMode="numeric"
      cellCount={CODE.digits}
      value={value}
      onChangeText={text => onChange(withLatinDigits(text).replace(/\D/g, ''))}
      rootStyle={styles.cells}
      textInputStyle={styles.unseen}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          style={[
            fieldStyles.box,
            isFocused && fieldStyles.focused,
            error && fieldStyles.wrong,
            styles.cell,
          ]}
        >
          <Text variant="h1" color={symbol ? 'ink' : 'primaryText'} maxFontSizeMultiplier={1.3}>
            {symbol || (isFocused && <Cursor />)}
          </Text>
        </View>
      )}
    />
  </Labelled>
);

const styles = StyleSheet.create({
  cells: { gap: 6 },
  unseen: { color: 'transparent' },
  cell: { flex: 1, justifyContent: 'center', minHeight: 60, paddingHorizontal: 0 },
});
