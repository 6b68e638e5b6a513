import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

// The first render of a screen transforms its modules when Jest's cache is cold.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  AppState.currentState = 'active';
});
