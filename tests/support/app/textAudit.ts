import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

function isInsideText(element: ReactTestInstance | null): boolean {
  if (element === null) return false;
  return typeof element.type === 'string' ? String(element.type) === 'Text' : isInsideText(element.parent);
}

/** The mounted strings that no `Text` encloses. React Native reports these as errors, and the test renderer does not. */
export function listBareStrings(): string[] {
  return screen.UNSAFE_root.findAll((element) => !isInsideText(element)).flatMap(({ children }) =>
    children.filter((child) => typeof child === 'string'),
  );
}
