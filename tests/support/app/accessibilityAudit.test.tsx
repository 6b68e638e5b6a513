import { render } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput } from 'react-native';

import { listUnlabelledControls } from './accessibilityAudit';

test.each([
  ['a pressable without a role', <Pressable key="control" aria-label="Save" onPress={jest.fn()} />],
  ['a pressable without a label', <Pressable key="control" role="button" onPress={jest.fn()} />],
  ['pressable text without a label', <Text key="control" onPress={jest.fn()} />],
  ['a text input without a label', <TextInput key="control" />],
  ['a switch without a label', <Switch key="control" />],
])('reports %s', (_description, control) => {
  render(control);

  expect(listUnlabelledControls()).toHaveLength(1);
});

test('accepts a control with a role and a label', () => {
  render(<Pressable role="button" aria-label="Save" onPress={jest.fn()} />);

  expect(listUnlabelledControls()).toEqual([]);
});
