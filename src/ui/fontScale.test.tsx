import { render, screen } from '@testing-library/react-native';

import { FixedArea } from './fontScale';
import { Text } from './Text';

function getMaxFontScale() {
  return screen.getByText('Label').props.maxFontSizeMultiplier;
}

test('body text follows the system text size in full', () => {
  render(<Text>Label</Text>);

  expect(getMaxFontScale()).toBeUndefined();
});

test.each([
  ['body', 1.4],
  ['heading', 1.4],
  ['numberLarge', 1.3],
] as const)('%s text in a fixed area grows to %d', (variant, expectedScale) => {
  render(
    <FixedArea>
      <Text variant={variant}>Label</Text>
    </FixedArea>,
  );

  expect(getMaxFontScale()).toBe(expectedScale);
});
