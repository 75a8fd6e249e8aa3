import { FONT_METRICS, layOutText, measureText } from '#shared/domain/text';

const EM_SIZE = 2.5 * 100;

function layOutAtOrigin(text, options = {}) {
  return layOutText({ text, position: { x: 0, y: 0 }, size: 2.5, scale: 100, ...options });
}

describe('layOutText', () => {
  it('sets Czech letters in Inter and Chinese characters in Noto Sans SC', () => {
    expect(layOutAtOrigin('Kuchyně 厨房 2')).toMatchObject([
      { text: 'Kuchyně ', font: 'Inter-Regular' },
      { text: '厨房', font: 'NotoSansSC-Regular' },
      { text: ' 2', font: 'Inter-Regular' },
    ]);
  });

  it('starts a run where the previous run ends', () => {
    const [, latinRun] = layOutAtOrigin('厨房A');

    expect(latinRun.position.x).toBeCloseTo(2 * EM_SIZE);
  });

  it('centres rotated text along its direction', () => {
    const [run] = layOutAtOrigin('厨房', { alignment: 'centre', rotation: Math.PI / 2 });

    expect(run.position).toEqual({ x: expect.closeTo(0), y: expect.closeTo(-EM_SIZE) });
  });

  it('centres the capitals of several lines vertically', () => {
    const [first, last] = layOutAtOrigin('A\nB', { verticalAlignment: 'middle' });

    expect(first.position.y + FONT_METRICS.capHeight * EM_SIZE).toBeCloseTo(-last.position.y);
  });

  it('replaces control characters and lone surrogates by spaces', () => {
    expect(layOutAtOrigin('a\u0000b\uD800c')).toMatchObject([{ text: 'a b c' }]);
  });

  it('composes a letter and its combining accent', () => {
    expect(layOutAtOrigin('E\u0301')).toMatchObject([{ text: '\u00C9' }]);
  });
});

describe('measureText', () => {
  it('applies no kerning', () => {
    const [pair, first, second] = ['AV', 'A', 'V'].map(text => measureText(text, 'Inter-Regular'));

    expect(pair).toBeCloseTo(first + second, 9);
  });
});
