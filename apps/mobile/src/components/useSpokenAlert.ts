import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** On a phone, role="alert" says nothing when an error appears. */
export const useSpokenAlert = (text: string | undefined) =>
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
