import { render } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { listBareStrings } from './textAudit';

test('reports a string in a view', () => {
  render(<View> </View>);

  expect(listBareStrings()).toEqual([' ']);
});

test('accepts a string in a text', () => {
  render(<Text>Save</Text>);

  expect(listBareStrings()).toEqual([]);
});
