import { Dimensions } from 'react-native';

/**
 * Makes `useWindowDimensions` report `fontScale`, which react-native-web fixes at 1. Call it before the
 * first render, so that this listener runs before those of components.
 */
export function reportFontScale(fontScale: number) {
  const updateDimensions = () => Object.assign(Dimensions.get('window'), { fontScale });
  updateDimensions();
  Dimensions.addEventListener('change', updateDimensions);
}
