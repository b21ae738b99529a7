import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { Keyboard, Platform, View, type ViewInstance } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

const REVEAL_MARGIN = 16;

/** Scrolls `field` into view. Of the fields passed within one frame, the topmost is shown. */
export const RevealFieldContext = createContext<((field: ViewInstance) => void) | null>(null);

interface FieldPosition {
  top: number;
  bottom: number;
}

function measureField(field: ViewInstance, content: ViewInstance): Promise<FieldPosition> {
  return new Promise((resolve) => {
    field.measureLayout(content, (_left, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    );
  });
}

interface FormScrollViewProps extends KeyboardAwareScrollViewProps {
  contentClassName: string;
}

/** A scroll view that keeps the focused input, or the first field with an error, in view. */
export function FormScrollView({
  contentClassName,
  children,
  ...props
}: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const pendingFieldsRef = useRef<Promise<FieldPosition>[]>([]);
  const animated = !useReducedMotion();

  const revealField = useCallback(
    (field: ViewInstance) => {
      async function scrollToTopmostField(): Promise<void> {
        const positions = await Promise.all(pendingFieldsRef.current.splice(0));
        const [topmost] = positions.sort((first, second) => first.top - second.top);
        const { top, height } = viewportRef.current;
        const bottom =
          top + height - (Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0);
        if (topmost && (topmost.top < top || topmost.bottom > bottom)) {
          scrollRef.current?.scrollTo({ y: Math.max(0, topmost.top - REVEAL_MARGIN), animated });
        }
      }

      if (!contentRef.current) return;
      pendingFieldsRef.current.push(measureField(field, contentRef.current));
      requestAnimationFrame(scrollToTopmostField);
    },
    [animated],
  );

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      // A browser scrolls with the arrow keys only a region that can take the focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      scrollEventThrottle={16}
      onScroll={(event) => {
        viewportRef.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => {
        viewportRef.current.height = event.nativeEvent.layout.height;
      }}
      {...props}
    >
      <View ref={contentRef} collapsable={false} className={contentClassName}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
