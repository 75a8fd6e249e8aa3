import { createDisplayGroup, createDisplayList, createPolyline } from '#shared/domain/display-list';
import { completeJob } from '#shared/domain/job';
import { simplifyDisplayList } from '../application/pictures/simplifyDisplayList';

function simplifyLines(lengths, maximumPointCount) {
  const groups = lengths.map(x =>
    createDisplayGroup(
      0,
      [
        createPolyline(
          [
            { x: 0, y: 0 },
            { x, y: 0 },
          ],
          { colour: 'ink', width: 0.25 },
        ),
      ],
      100,
    ),
  );
  const displayList = completeJob(
    simplifyDisplayList(createDisplayList(groups, 100), maximumPointCount),
  );
  return displayList.groups.flatMap(group => group.primitives);
}

describe('simplifyDisplayList', () => {
  it('merges contours of equal paint into one path', () => {
    expect(simplifyLines([100, 1000, 10_000], 6).map(path => path.contours.length)).toEqual([3]);
  });

  it('drops the smallest contours above the point limit', () => {
    const [path] = simplifyLines([1000, 100, 10_000], 4);

    expect(path.contours.map(([, end]) => end.x)).toEqual([1000, 10_000]);
  });
});
