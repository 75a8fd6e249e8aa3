import { writeSvg } from '#features/export/domain';
import { completeJob } from '#shared/domain/job';
import {
  createTestDisplayList,
  createTestRectangle,
  createTestText,
} from '#test/builders/displayLists';

function writePrimitives(primitives, title = 'Plan') {
  return completeJob(writeSvg(createTestDisplayList(primitives), title));
}

describe('writeSvg', () => {
  it('gives a 5 × 3 m drawing at 1:100 a page of 50 × 30 mm plus margins of 10 mm', () => {
    expect(writePrimitives([createTestRectangle(5000, 3000)])).toContain(
      'width="70mm" height="50mm" viewBox="0 0 70 50"',
    );
  });

  it('writes coordinates in paper mm, with y down', () => {
    expect(writePrimitives([createTestRectangle(5000, 3000)])).toContain(
      'd="M10 40L60 40L60 10L10 10Z"',
    );
  });

  it('writes stroke widths and dashes in paper mm', () => {
    const stroke = { colour: 'ink', width: 0.25, dashes: [2, 1] };

    expect(writePrimitives([createTestRectangle(5000, 3000, { stroke })])).toContain(
      'fill="none" stroke="#000000" stroke-width="0.25" stroke-dasharray="2 1"',
    );
  });

  it('escapes markup in text', () => {
    expect(writePrimitives(createTestText('<b> & "c"'))).toContain(
      '>&#60;b&#62; &#38; &#34;c&#34;</text>',
    );
  });

  it('replaces the characters that XML forbids', () => {
    const svg = writePrimitives([createTestRectangle(10, 10)], 'a\u0000b\uFFFFc\uDC00d🏠');

    expect(svg).toContain('<title>a b c d🏠</title>');
  });

  it('refuses an empty drawing', () => {
    expect(() => writePrimitives([])).toThrow(expect.objectContaining({ code: 'emptyDrawing' }));
  });
});
