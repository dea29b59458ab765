import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, type View } from 'react-native';

interface Props {
  onScroll?: (offset: number) => void;
  children: ReactNode;
}

/** React Native and its web twin both have this method, and the types of neither list it. */
type Scroller = ScrollView & { getInnerViewRef(): View };

/** A field tells this when it has the focus, and again when its message changes its size. */
export const FocusContext = createContext<(field: View | null) => void>(() => undefined);

/** True while a keyboard leaves the form room for one field only. */
export const CrampedContext = createContext(false);

/** An outlined input's label sticks out this far above it. */
const LABEL_OVERHANG = 2;

/**
 * Keeps the focused field in view together with its message, however little room the keyboard
 * leaves. Android by itself scrolls only as far as the text.
 */
export function FormScroll({ onScroll, children }: Props): ReactElement {
  const scroll = useRef<Scroller>(null);
  const seen = useRef({ field: null as View | null, offset: 0, height: 0 });

  const reveal = useCallback((field: View | null): void => {
    seen.current.field = field;
    if (!field || !scroll.current) return;
    field.measureLayout(scroll.current.getInnerViewRef(), (_x, top, _width, fieldHeight) => {
      const { offset, height } = seen.current;
      const y = Math.min(top - LABEL_OVERHANG, Math.max(offset, top + fieldHeight - height));
      if (y !== offset) scroll.current?.scrollTo({ y, animated: false });
    });
  }, []);
  return (
    <FocusContext value={reveal}>
      <ScrollView
        testID="form"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        ref={scroll}
        onScroll={(event) => {
          seen.current.offset = event.nativeEvent.contentOffset.y;
          onScroll?.(seen.current.offset);
        }}
        onLayout={(event) => {
          seen.current.height = event.nativeEvent.layout.height;
          reveal(seen.current.field);
        }}
      >
        {children}
      </ScrollView>
    </FocusContext>
  );
}
