import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Snackbar, Text } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { FontSizes, Layout, CONTROL_FONT_SCALE } from '../../constants/Layout';
import { dismissToasts, useToastStore } from '../../store/views/toastStore';

const DURATION_MS = 5000;
/** Long enough to see a whole UHF frame before deciding. */
const UNDO_MS = 10_000;

/** Its place is the caller's to choose, so that it covers no control. */
export function Toast(): ReactElement | null {
  const toast = useToastStore((state) => state.toasts.at(-1));
  if (!toast) return null;
  const { id, text, isProblem, action } = toast;
  const dismiss = (): void => dismissToasts((it) => it.id === id);
  return (
    <Snackbar
      key={id}
      visible
      duration={action?.label === 'Undo' ? UNDO_MS : DURATION_MS}
      action={action && { ...action, maxFontSizeMultiplier: CONTROL_FONT_SCALE }}
      onDismiss={dismiss}
      onIconPress={dismiss}
      iconAccessibilityLabel="Dismiss"
      wrapperStyle={styles.wrapper}
      style={styles.bar}
      contentStyle={styles.content}
      maxFontSizeMultiplier={CONTROL_FONT_SCALE}
      testID="toast"
    >
      <View style={styles.message}>
        <Icon
          source={isProblem ? 'alert-circle' : 'check'}
          color={isProblem ? Colors.toastProblem : Colors.toastDone}
          size={22}
        />
        <Text numberOfLines={2} maxFontSizeMultiplier={CONTROL_FONT_SCALE} style={styles.text}>
          {text}
        </Text>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', maxWidth: 600, paddingBottom: 0, paddingHorizontal: 0 },
  bar: { margin: 0 },
  content: { minWidth: 0, justifyContent: 'center', marginVertical: 4, marginLeft: Layout.gap },
  message: { flexDirection: 'row', alignItems: 'center', gap: Layout.gap },
  text: { flex: 1, fontSize: FontSizes.small, color: Colors.onHeader },
});
