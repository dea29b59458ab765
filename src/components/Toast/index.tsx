import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Snackbar, Text } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { Layout } from '../../constants/Layout';
import { dismissToast, useToastStore } from '../../store/toastStore';

const DURATION_MS = 5000;

export function Toast(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  const { id, text, isProblem, action } = toast;
  const dismiss = (): void => dismissToast(text);
  return (
    <Snackbar
      key={id}
      visible
      duration={DURATION_MS}
      action={action}
      onDismiss={dismiss}
      onIconPress={dismiss}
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
