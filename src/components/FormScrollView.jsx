import {useEffect, useEffectEvent, useRef} from 'react';
import {Keyboard, ScrollView, TextInput} from 'react-native';

/** The height below a focused input that holds its error text and one button. */
const INPUT_CLEARANCE = 100;
const SCROLL_EVENT_INTERVAL_MS = 16;

/** Scrolls its focused input into view when a KeyboardAvoidingView shrinks it. */
export const FormScrollView = props => {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({height: 0, offsetY: 0});

  const revealFocusedInput = () => {
    const scrollView = scrollViewRef.current;
    // measureLayout reports nothing for an input outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView.getInnerViewRef(),
      (x, y, width, height) => {
        const viewport = viewportRef.current;
        const offsetY = Math.min(y, y + height + INPUT_CLEARANCE - viewport.height);
        if (offsetY > viewport.offsetY) {
          scrollView.scrollTo({y: offsetY});
        }
      },
    );
  };

  // The view shrinks before keyboardDidShow on iOS, and after it on Android.
  const handleKeyboardShow = useEffectEvent(revealFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  const handleLayout = ({nativeEvent}) => {
    viewportRef.current.height = nativeEvent.layout.height;
    if (Keyboard.isVisible()) {
      revealFocusedInput();
    }
  };

  const handleScroll = ({nativeEvent}) => {
    viewportRef.current.offsetY = nativeEvent.contentOffset.y;
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onLayout={handleLayout}
      onScroll={handleScroll}
      {...props}
    />
  );
};
