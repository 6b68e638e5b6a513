import { configure } from '@testing-library/react-native';

// The first render of a screen transforms its modules when Jest's cache is cold.
configure({ asyncUtilTimeout: 15_000 });
