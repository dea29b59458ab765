import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Colors } from '../constants/Colors';
import { Layout } from '../constants/Layout';
import { useShieldStore } from '../store/shieldStore';

interface Props {
  children: ReactNode;
}

/** Android takes two taps within 300 ms for a double tap. */
const SHIELD_MS = 350;
const REACH = Layout.touchTarget;

function noteTouch({ nativeEvent }: GestureResponderEvent): boolean {
  useShieldStore.setState({ lastTouch: { x: nativeEvent.pageX, y: nativeEvent.pageY } });
  return false;
}

function Shield(): ReactElement | null {
  const at = useShieldStore((state) => state.shielded);
  useEffect(() => {
    if (!at) return;
    // Timed from its drawing, so that a slow phone is covered for as long.
    const timer = setTimeout(() => useShieldStore.setState({ shielded: undefined }), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [at]);
  if (!at) return null;
  const place = { left: at.x - REACH, top: at.y - REACH };
  return <View aria-hidden style={[styles.shield, place]} testID="tap-shield" />;
}

/** The root of a window. It swallows the second tap that `shieldFromSecondTap` warns of. */
export function TapShield({ children }: Props): ReactElement {
  return (
    <View style={styles.window} onStartShouldSetResponderCapture={noteTouch}>
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, pointerEvents: 'box-none' },
  // On Android, gesture handlers reach through a view that has no background.
  shield: {
    position: 'absolute',
    width: 2 * REACH,
    height: 2 * REACH,
    backgroundColor: Colors.unseen,
  },
});
