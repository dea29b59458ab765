import {
  createContext,
  forwardRef,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

/** A field tells this when it has the focus, and again when its message changes its size. */
export const FocusContext = createContext<(field: View | null) => void>(() => undefined);

/** An outlined input's label sticks out this far above it. */
const LABEL_OVERHANG = 2;

/**
 * Keeps the focused field in view together with its message, however little room the keyboard
 * leaves. Android by itself scrolls only as far as the text.
 */
export const FormScroll = forwardRef<ScrollView | null, ScrollViewProps>(
  function FormScroll(props, ref): ReactElement {
    const scroll = useRef<ScrollView>(null);
    const content = useRef<View>(null);
    const seen = useRef({ field: null as View | null, offset: 0, height: 0 });
    useImperativeHandle(ref, () => scroll.current as ScrollView);

    const reveal = useMemo(
      () =>
        (field: View | null): void => {
          seen.current.field = field;
          if (!field || !content.current) return;
          field.measureLayout(content.current, (_x, top, _width, fieldHeight) => {
            const { offset, height } = seen.current;
            const y = Math.min(top - LABEL_OVERHANG, Math.max(offset, top + fieldHeight - height));
            if (y !== offset) scroll.current?.scrollTo({ y, animated: false });
          });
        },
      [],
    );
    return (
      <FocusContext value={reveal}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          {...props}
          ref={scroll}
          innerViewRef={content as React.RefObject<View>}
          onScroll={(event) => {
            seen.current.offset = event.nativeEvent.contentOffset.y;
            props.onScroll?.(event);
          }}
          onLayout={(event) => {
            seen.current.height = event.nativeEvent.layout.height;
            reveal(seen.current.field);
            props.onLayout?.(event);
          }}
        />
      </FocusContext>
    );
  },
);
