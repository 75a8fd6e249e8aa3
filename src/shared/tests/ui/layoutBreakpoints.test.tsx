import { renderHook } from '@testing-library/react-native';
import { useIsCompactLayout, useLayoutWidth } from '#shared/ui';
import { setWindow } from '#test/ui/setWindow';

describe('useIsCompactLayout', () => {
  it.each([
    { fontScale: 1, expected: false },
    { fontScale: 1.35, expected: true },
  ])('is $expected at 1024 pt with a font scale of $fontScale', ({ fontScale, expected }) => {
    setWindow({ width: 1024, height: 768, fontScale });

    expect(renderHook(useIsCompactLayout).result.current).toBe(expected);
  });
});

describe('useLayoutWidth', () => {
  it('stops shrinking at the maximum font scale of 1.6', () => {
    setWindow({ width: 800, fontScale: 3 });

    expect(renderHook(useLayoutWidth).result.current).toBe(500);
  });

  it('does not grow with small text, because touch targets keep their size', () => {
    setWindow({ width: 800, fontScale: 0.8 });

    expect(renderHook(useLayoutWidth).result.current).toBe(800);
  });
});
