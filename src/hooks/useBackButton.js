import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is a `close`, Android's back button calls it and stays on the screen. */
export default function useBackButton(close) {
  useFocusEffect(
    useCallback(() => {
      if (!close || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          close();
          return true;
        },
      );
      return () => subscription.remove();
    }, [close]),
  );
}
