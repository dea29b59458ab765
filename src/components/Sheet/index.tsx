import type { ReactElement, ReactNode } from 'react';
import { BackHandler, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { FontSizes, Layout } from '../../constants/Layout';
import { useHasPainted } from '../../hooks/useHasPainted';
import { TapShield } from '../TapShield';
import { Toast } from '../Toast';

interface Props {
  title: string;
  /** One line under the title. */
  note?: ReactNode;
  /** They share the title's row, where a keyboard cannot cover them. */
  actions: ReactNode;
  /** A tap on the scrim, or the Back button. */
  onDismiss: () => void;
  dialog?: ReactNode;
  children: ReactNode;
}

// react-native-modal listens for the Back button, which react-native-web answers with an error.
if (Platform.OS === 'web') BackHandler.addEventListener = () => ({ remove: () => undefined });

export function Sheet({ title, note, actions, onDismiss, dialog, children }: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  // The frame answers the tap at once, and its content follows while it fades in.
  const isFilled = useHasPainted();
  const clearance = { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right };
  return (
    <Modal
      isVisible
      animationIn="fadeIn"
      animationInTiming={120}
      backdropTransitionInTiming={120}
      backdropColor={Colors.scrim}
      backdropOpacity={0.5}
      useNativeDriver={Platform.OS !== 'web'}
      statusBarTranslucent
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      style={styles.modal}
    >
      <TapShield>
        <KeyboardAvoidingView behavior="padding" style={[styles.frame, clearance]}>
          <View style={styles.card}>
            <View style={styles.header}>
              <View style={styles.words}>
                <Text role="heading" numberOfLines={1} style={styles.title}>
                  {title}
                </Text>
                {note}
              </View>
              {actions}
            </View>
            {isFilled && children}
          </View>
        </KeyboardAvoidingView>
        {dialog}
        <Toast />
      </TapShield>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  card: {
    flex: 1,
    width: '94%',
    maxWidth: 800,
    maxHeight: 640,
    marginVertical: Layout.gap,
    borderRadius: Layout.radius,
    backgroundColor: Colors.card,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Layout.gap,
    minHeight: Layout.barHeight,
    paddingLeft: Layout.padding,
    paddingRight: Layout.gap,
    backgroundColor: Colors.page,
  },
  words: { flex: 1 },
  title: { fontSize: FontSizes.title, fontWeight: 'bold' },
});
