import {
  createContext,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from "react";

const TOP_MARGIN = 8;
// Also shows the next field or button, if the viewport has the height for it.
const BOTTOM_MARGIN = 88;

export const FieldScrollContext = createContext({ viewportHeight: Infinity, scrollToField: null });

/** Returns the props of a form's ScrollView, and the FieldScrollContext value for its fields. */
export const useFieldScrollView = () => {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });
  const [viewportHeight, setViewportHeight] = useState(Infinity);

  const scrollToField = useCallback((fieldView) => {
    const scrollView = scrollViewRef.current;
    if (!scrollView) return;
    fieldView.measureLayout(scrollView.getInnerViewRef(), (_left, top, _width, fieldHeight) => {
      const { offset, height } = viewportRef.current;
      const minOffset = top + fieldHeight + BOTTOM_MARGIN - height;
      const maxOffset = Math.max(0, top - TOP_MARGIN);
      scrollView.scrollTo({ y: Math.min(maxOffset, Math.max(minOffset, offset)) });
    });
  }, []);

  const scrollViewProps = {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      viewportRef.current.height = nativeEvent.layout.height;
      setViewportHeight(nativeEvent.layout.height);
    },
  };
  const context = useMemo(
    () => ({ viewportHeight, scrollToField }),
    [viewportHeight, scrollToField],
  );
  return [scrollViewProps, context];
};

/**
 * Returns a ref for a field's outer View, which is scrolled into view when it gets an error or the
 * focus, and when the keyboard resizes the viewport while it has the focus.
 */
export const useVisibleFieldRef = ({ isFocused, error }) => {
  const { viewportHeight, scrollToField } = use(FieldScrollContext);
  const fieldRef = useRef(null);

  // Layout effects run first, so the focused field takes precedence over other invalid fields.
  useLayoutEffect(() => {
    if (error) scrollToField?.(fieldRef.current);
  }, [error, scrollToField]);

  useEffect(() => {
    if (isFocused) scrollToField?.(fieldRef.current);
  }, [isFocused, error, viewportHeight, scrollToField]);

  return fieldRef;
};
