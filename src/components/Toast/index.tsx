import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Snackbar, Text } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { Layout } from '../../constants/Layout';
import { shieldFromSecondTap } from '../../store/shieldStore';
import { dismissToasts, useToastStore } from '../../store/toastStore';

const DURATION_MS = 5000;

export function Toast(): ReactElement | null {
  const toast = useToastStore((state) => state.toasts.at(-1));
  if (!toast) return null;
  const { id, text, isProblem, action } = toast;
  const dismiss = (): void => dismissToasts((it) => it.id === id);
  const byTap = (act: () => void) => (): void => {
    shieldFromSecondTap();
    act();
  };
  return (
    <Snackbar
      key={id}
      visible
      duration={DURATION_MS}
      action={action && { ...action, onPress: byTap(action.onPress) }}
      onDismiss={dismiss}
      onIconPress={byTap(dismiss)}
      iconAccessibilityLabel="Dismiss"
      wrapperStyle={styles.wrapper}
      testID="toast"
    >
      <View style={styles.message}>
        <Icon
          source={isProblem ? 'alert-circle' : 'check'}
          color={isProblem ? Colors.toastProblem : Colors.toastDone}
          size={22}
        />
        <Text style={styles.text}>{text}</Text>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: 600, alignSelf: 'center' },
  message: { flexDirection: 'row', alignItems: 'center', gap: Layout.gap },
  text: { flex: 1, color: Colors.onHeader },
});
