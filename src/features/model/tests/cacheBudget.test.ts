import { createTestEditor } from '#test/builders/createTestEditor';

/** Each key has two entries, so this exceeds the budget of 40,000 with its sources alone. */
const EXCESSIVE_KEY_COUNT = 40_001;

function fillCache(keyCount) {
  const { model } = createTestEditor();
  const deriveSource = () => ({});
  const deriveView = (reader, key) => reader.derive(deriveSource, key);
  const [firstSource] = Array.from({ length: keyCount }, (_, index) =>
    model.derive(deriveView, String(index)),
  );
  return { model, deriveSource, deriveView, firstSource };
}

describe('evicting a derivation', () => {
  it('keeps its sources while the cache is within its budget', () => {
    const { model, deriveSource, deriveView, firstSource } = fillCache(10);

    model.evict(deriveView);

    expect(model.derive(deriveSource, '0')).toBe(firstSource);
  });

  it('frees its sources if the cache is full', () => {
    const { model, deriveSource, deriveView, firstSource } = fillCache(EXCESSIVE_KEY_COUNT);

    model.evict(deriveView);

    expect(model.derive(deriveSource, '0')).not.toBe(firstSource);
  });

  it('keeps a source that another derivation has read', () => {
    const { model, deriveSource, deriveView, firstSource } = fillCache(EXCESSIVE_KEY_COUNT);
    model.derive((reader, key) => reader.derive(deriveSource, key), '0');

    model.evict(deriveView);

    expect(model.derive(deriveSource, '0')).toBe(firstSource);
  });

  it('keeps a source that was read directly', () => {
    const { model, deriveSource, deriveView, firstSource } = fillCache(EXCESSIVE_KEY_COUNT);
    model.derive(deriveSource, '0');

    model.evict(deriveView);

    expect(model.derive(deriveSource, '0')).toBe(firstSource);
  });
});
