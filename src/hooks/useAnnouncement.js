import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Makes VoiceOver speak each new `text`. iOS ignores `aria-live`, which does this on Android. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true});
    }
  }, [text]);
}
