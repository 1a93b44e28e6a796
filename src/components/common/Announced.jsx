import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/** A view whose `message` a screen reader speaks whenever it changes. */
export default function Announced({ message, ...props }) {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return <View accessible aria-live="polite" {...props} />;
}
