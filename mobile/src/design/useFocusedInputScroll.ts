import { useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';
import { spacing } from './tokens';

interface FocusedInputScroll {
  scrollProps: Pick<
    ScrollViewProps,
    'onLayout' | 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'
  > & {
    ref: RefObject<ScrollView | null>;
  };
  isKeyboardVisible: boolean;
}

/** Leaves room for the field's own padding and an error line. */
const INPUT_CLEARANCE = spacing.xxl;

/** Keeps the focused input in view when the keyboard shrinks a scroll view; iOS does not. */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  function revealFocusedInput(): void {
    if (!isKeyboardVisible) return;
    const scrollView = scrollViewRef.current;
    scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewTop, _width, viewHeight) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow(
        (_left, top, _inputWidth, height) => {
          const overlap = top + height + INPUT_CLEARANCE - (viewTop + viewHeight);
          if (overlap > 0) scrollView.scrollTo({ y: scrollOffsetRef.current + overlap });
        },
      );
    });
  }

  useEffect(revealFocusedInput, [isKeyboardVisible]);

  return {
    isKeyboardVisible,
    scrollProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 32,
      onLayout: revealFocusedInput,
      // A note grows as it is typed, and an error line pushes the fields below it down.
      onContentSizeChange: revealFocusedInput,
      onScroll: (event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      },
    },
  };
}
