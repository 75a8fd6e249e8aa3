import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

// The AppState of React Native's Jest preset emits no events.
jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

export function changeAppState(state) {
  return act(async () => listeners.forEach(listener => listener(state)));
}
