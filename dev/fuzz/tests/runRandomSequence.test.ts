import { createFzkHaus } from '#test/builders/createFzkHaus';
import { runRandomSequence } from '../runRandomSequence';

it('keeps a small house consistent through random commands and tool input', () => {
  expect(() => runRandomSequence(createFzkHaus().editor, 1, 100)).not.toThrow();
});
