import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactNode } from 'react';

interface ScreenHeader {
  title: string;
  /** Replaces the back button. */
  left?: ReactNode;
  right?: ReactNode;
}

/** Sets the native header of the current stack screen. */
export function useScreenHeader({ title, left, right }: ScreenHeader) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const options: NativeStackNavigationOptions = {
      title,
      headerLeft: left ? () => left : undefined,
      headerRight: right ? () => right : undefined,
    };
    navigation.setOptions(options);
  }, [navigation, title, left, right]);
}
