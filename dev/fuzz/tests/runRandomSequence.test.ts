import { runRandomSequence } from '../runRandomSequence';

it.each([
  ['house', 0],
  ['office', 1],
])('keeps the sample %s consistent through random commands and tool input', (_, seed) => {
  expect(() => runRandomSequence(seed, 20)).not.toThrow();
});
