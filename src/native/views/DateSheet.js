import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** iOS has only the wheels, so the sheet around them is ours. */
export const DateSheet = ({ options, label, doneLabel, cancelLabel, onPick, onDismiss }) => {
  const [date, setDate] = useState(options.value);
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const dismiss = () => onDismiss();

  return (
    <Modal transparent animationType="fade" onRequestClose={dismiss}>
      <View style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} style={styles.fill} onPress={dismiss} />
        <View style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: bottom }]}>
          <View style={styles.bar}>
            <Button contentStyle={styles.button} textColor={colors.onSurface} onPress={dismiss}>
              {cancelLabel}
            </Button>
            <Text role="heading" variant="titleMedium" style={styles.title}>
              {label}
            </Text>
            <Button mode="contained" contentStyle={styles.button} onPress={() => onPick(date)}>
              {doneLabel}
            </Button>
          </View>
          <DateTimePicker
            {...options}
            value={date}
            display="spinner"
            onValueChange={(_event, turned) => setDate(turned)}
          />
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { alignItems: 'center', borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  bar: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: 8, padding: 16 },
  title: { flex: 1, textAlign: 'center' },
  button: { minHeight: 48 },
});
