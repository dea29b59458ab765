import { useState, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { FontSizes, Layout, CONTROL_FONT_SCALE } from '../../constants/Layout';
import { AfterPaint } from '../../hooks/useAfterPaint';
import { useToastStore } from '../../store/views/toastStore';
import { closeQuestion, useViewStore } from '../../store/views/viewStore';
import { TapShield } from '../TapShield';
import { Toast } from '../Toast';
import { CrampedContext } from './FormScroll';
import { Question } from './Question';

interface Props {
  title: string;
  /** One line under the title, or at the foot while a toast covers that. */
  note?: ReactNode;
  /** They share the title's row, where a keyboard cannot cover them. */
  actions: ReactNode;
  /** A tap on the scrim, or the Back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** With less room than this, as over a phone's keyboard, the sheet gives up its margins. */
const CRAMPED_HEIGHT = 220;

// The Back button is listened for on every platform, which react-native-web answers with an error.
if (Platform.OS === 'web') BackHandler.addEventListener = () => ({ remove: () => undefined });

export function Sheet({ title, note, actions, onDismiss, children }: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const question = useViewStore((state) => state.question);
  const hasToast = useToastStore((state) => state.toasts.length > 0);
  const [isCramped, setIsCramped] = useState(false);
  const clearance = { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right };
  // Android gives Back to the sheet's window alone, so a question on it never hears of it.
  const dismissTopmost = question ? closeQuestion : onDismiss;
  return (
    <Modal
      isVisible
      animationIn="fadeIn"
      animationInTiming={120}
      hasBackdrop={false}
      useNativeDriver={Platform.OS !== 'web'}
      statusBarTranslucent
      onBackButtonPress={dismissTopmost}
      style={styles.modal}
    >
      <TapShield>
        {/* The modal's own backdrop would lie outside the shield. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={styles.scrim}
          testID="scrim"
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.frame, clearance]}>
          <View
            style={[styles.frame, styles.room]}
            onLayout={({ nativeEvent }) => setIsCramped(nativeEvent.layout.height < CRAMPED_HEIGHT)}
          >
            <View style={[styles.card, isCramped && styles.crampedCard]}>
              <View style={[styles.header, isCramped && styles.crampedHeader]}>
                <View style={styles.words}>
                  <Text
                    role="heading"
                    numberOfLines={1}
                    maxFontSizeMultiplier={CONTROL_FONT_SCALE}
                    style={styles.title}
                  >
                    {title}
                  </Text>
                  {!hasToast && note}
                  {/* Over the title, which is the one place in a sheet that holds no control. */}
                  <View style={styles.toast}>
                    <Toast />
                  </View>
                </View>
                {actions}
              </View>
              <CrampedContext value={isCramped}>
                <AfterPaint>{children}</AfterPaint>
              </CrampedContext>
              {hasToast && note && <View style={styles.footer}>{note}</View>}
            </View>
          </View>
        </KeyboardAvoidingView>
        {question && <Question {...question} />}
      </TapShield>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: Colors.scrim },
  frame: { flex: 1, pointerEvents: 'box-none' },
  room: { alignItems: 'center', justifyContent: 'center' },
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
  crampedCard: { marginVertical: 0 },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Layout.gap,
    minHeight: Layout.barHeight,
    paddingRight: Layout.gap,
    backgroundColor: Colors.page,
  },
  crampedHeader: { minHeight: Layout.touchTarget },
  words: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: Layout.padding },
  title: { fontSize: FontSizes.title, fontWeight: 'bold' },
  footer: { paddingHorizontal: Layout.padding, paddingVertical: 2, backgroundColor: Colors.page },
  toast: { position: 'absolute', top: 2, left: 2, right: 0, pointerEvents: 'box-none' },
});
