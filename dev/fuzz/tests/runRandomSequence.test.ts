import { createFzkHaus } from '#test/builders/buildings/createFzkHaus';
import { openVersion1Project } from '#test/builders/releasedFiles';
import { runRandomSequence } from '../runRandomSequence';

it('keeps a small house consistent through random commands and tool input', () => {
  expect(() => runRandomSequence(createFzkHaus().editor, 1, 100)).not.toThrow();
});

it('keeps a project with every kind of record consistent', () => {
  expect(() => runRandomSequence(openVersion1Project(), 2, 200)).not.toThrow();
});
