import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { setWindow } from '../ui/setWindow';

setUpTests();
beforeEach(() => setWindow());

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jobs run on real timers, which a busy CI machine delays.
configure({ asyncUtilTimeout: 30_000 });
