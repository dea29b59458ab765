import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Colors } from '../constants/Colors';
import { Layout } from '../constants/Layout';
import { lowerShield, noteTouch, useShieldStore } from '../store/shieldStore';

/** Android takes two taps within 300 ms for a double tap. */
const SHIELD_MS = 350;
const SIZE = Layout.touchTarget;

function onTouch({ nativeEvent }: GestureResponderEvent): boolean {
  noteTouch(nativeEvent.pageX, nativeEvent.pageY);
  return false;
}

function Shield(): ReactElement | null {
  const at = useShieldStore((state) => state.shielded);
  useEffect(() => {
    if (!at) return;
    // Timed from its drawing, so that a slow phone is covered for as long.
    const timer = setTimeout(lowerShield, SHIELD_MS);
    return () => clearTimeout(timer);
  }, [at]);
  if (!at) return null;
  const place = { left: at.x - SIZE / 2, top: at.y - SIZE / 2 };
  return <View aria-hidden style={[styles.shield, place]} testID="tap-shield" />;
}

/** The root of a window. It swallows a second tap where the first has opened or closed a view. */
export function TapShield({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.window} onStartShouldSetResponderCapture={onTouch}>
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  shield: { position: 'absolute', width: SIZE, height: SIZE, backgroundColor: Colors.unseen },
});
