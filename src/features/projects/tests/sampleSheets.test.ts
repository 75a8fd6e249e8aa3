import { getFrameBounds, getTitleBlockBounds } from '#features/sheets/domain';
import { listSheets } from '#features/views/domain';
import { hasBoundsOverlap2, isBoundsInside2 } from '#shared/domain/geometry';
import { drawTestSheet } from '#test/builders/sheets';
import { createHouse } from '../../../../dev/samples/createHouse';

const editor = createHouse();

describe.each(listSheets(editor.model))('sheet $number of the sample house', ({ id }) => {
  const { format, layouts } = drawTestSheet(editor, id);
  const areas = [getTitleBlockBounds(format), ...layouts.map(layout => layout.bounds)];

  it('stays within its frame', () => {
    expect(areas.filter(area => !isBoundsInside2(area, getFrameBounds(format)))).toEqual([]);
  });

  it('has no overlaps', () => {
    expect(areas.filter(a => areas.some(b => a !== b && hasBoundsOverlap2(a, b)))).toEqual([]);
  });
});
