import { drawView } from '../domain';
import { createTwoStoreyHouse } from './createTwoStoreyHouse';
import { createFrontView, TEXT } from './drawTestScene';

describe('the progress of a drawing', () => {
  it.each(['hidden', 'realistic'])('never decreases in the %s style', style => {
    const { model } = createTwoStoreyHouse().editor;
    const job = drawView(model, { ...createFrontView(), style }, TEXT);

    const values = Array.from(job).filter(value => value !== undefined);

    expect(values).toEqual([...values].sort((a, b) => a - b));
  });
});
