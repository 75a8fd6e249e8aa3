/** Hermes serialises about this many characters in one slice of a job. */
const SEGMENT_LENGTH = 200_000;

/** Yields the text of `JSON.stringify(parameters)`, and serialises only as much as it has yielded. */
export function* generateJsonSegments(parameters: object): Generator<string, void> {
  let parts: string[] = [];
  let length = 0;
  for (const part of generateJsonParts(parameters)) {
    parts.push(part);
    length += part.length;
    if (length >= SEGMENT_LENGTH) {
      yield parts.join('');
      parts = [];
      length = 0;
    }
  }
  yield parts.join('');
}

/** A field that is an array has one part for each item. */
function* generateJsonParts(parameters: object): Generator<string, void> {
  const fields = Object.entries(parameters).filter(([, value]) => value !== undefined);
  yield '{';
  for (const [fieldIndex, [name, value]] of fields.entries()) {
    yield `${getSeparator(fieldIndex)}${JSON.stringify(name)}:`;
    if (Array.isArray(value)) {
      yield '[';
      for (let index = 0; index < value.length; index++) {
        yield getSeparator(index) + JSON.stringify(value[index] ?? null);
      }
      yield ']';
    } else {
      yield JSON.stringify(value);
    }
  }
  yield '}';
}

function getSeparator(index: number): string {
  return index === 0 ? '' : ',';
}
