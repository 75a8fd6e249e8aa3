import { completeJob } from '#shared/domain/job';
import { installFakeTimers } from '#test/fakes/installFakeTimers';
import { createRoomEditor, putRoom } from './createRoomEditor';

const ROOM_IDS = ['a', 'b', 'c'];
const SLOW_RUN_MS = 10;

/** Each run of `readX` exceeds the budget of a step on the fake clock. */
function createSlowDerivations() {
  const editor = createRoomEditor();
  ROOM_IDS.forEach((id, index) => editor.runTransaction(putRoom(id, index + 1)));
  const readX = jest.fn((model, id) => {
    jest.advanceTimersByTime(SLOW_RUN_MS);
    return model.getRecord('elements', id).point.x;
  });
  const listXs = model => ROOM_IDS.map(id => model.derive(readX, id));
  const startRead = (derivation = listXs) =>
    editor.model.readInSteps(() => editor.model.derive(derivation, ''));
  return { editor, readX, listXs, startRead };
}

beforeEach(installFakeTimers);
afterEach(() => jest.useRealTimers());

describe('readInSteps', () => {
  it('runs one slow derivation in a step', () => {
    const { readX, startRead } = createSlowDerivations();

    startRead().next();

    expect(readX).toHaveBeenCalledTimes(1);
  });

  it('runs each slow derivation once in all steps together', () => {
    const { readX, startRead } = createSlowDerivations();

    completeJob(startRead());

    expect(readX).toHaveBeenCalledTimes(ROOM_IDS.length);
  });

  it('returns a cached value in its first step', () => {
    const { editor, listXs, startRead } = createSlowDerivations();
    editor.model.derive(listXs, '');

    expect(startRead().next()).toEqual({ done: true, value: [1, 2, 3] });
  });

  it('includes an edit that is made between its steps', () => {
    const { editor, startRead } = createSlowDerivations();
    const job = startRead();
    job.next();

    editor.runTransaction(putRoom('a', 9));

    expect(completeJob(job)).toEqual([9, 2, 3]);
  });

  it('leaves no partial value in the cache when it is abandoned', () => {
    const { editor, listXs, startRead } = createSlowDerivations();

    startRead().next();

    expect(editor.model.derive(listXs, '')).toEqual([1, 2, 3]);
  });

  it('discards the result of a derivation that catches the interruption', () => {
    const { listXs, startRead } = createSlowDerivations();
    const listXsOrEmpty = model => {
      try {
        return listXs(model);
      } catch {
        return [];
      }
    };

    expect(completeJob(startRead(listXsOrEmpty))).toEqual([1, 2, 3]);
  });

  it('throws the error of a derivation that fails', () => {
    const { readX, startRead } = createSlowDerivations();

    const job = startRead(model => model.derive(readX, 'a') + model.derive(readX, 'missing'));

    expect(() => completeJob(job)).toThrow('no record with id "missing"');
  });
});
