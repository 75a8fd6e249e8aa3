import { IfcFixture } from './IfcFixture';
import { readSource } from './importFixture';

/** Returns the text of a file with one wall for each zone. */
function createZonedWalls(zones) {
  const fixture = new IfcFixture();
  zones.forEach(zone =>
    fixture.addPropertySet(fixture.addWall(), 'Site', { Zone: `IFCLABEL('${zone}')` }),
  );
  return new TextDecoder().decode(fixture.getBytes());
}

function readZones(text) {
  return readSource(text).products.map(({ propertySets }) => propertySets[0].properties[0][1]);
}

describe('properties with repeated values', () => {
  it.each([
    ['one entity on each line', text => text],
    ['CRLF line ends', text => text.replaceAll('\n', '\r\n')],
    ['all entities on one line', text => text.replaceAll('\n', '')],
    ['a line break after each comma', text => text.replaceAll(',', ',\n')],
  ])('reach their own products with %s', (_name, formatText) => {
    expect(readZones(formatText(createZonedWalls(['A', 'B', 'A'])))).toEqual(['A', 'B', 'A']);
  });

  it('stay distinct if they differ only after a semicolon', () => {
    expect(readZones(createZonedWalls(['(A);1', '(A);2']))).toEqual(['(A);1', '(A);2']);
  });

  it('ignore an earlier version of a line in a comment', () => {
    const text = createZonedWalls(['A', 'B']).replace(
      /#.*'A'.*\n/,
      line => `/*\n${line.replace("'A'", "'B'")}*/\n${line}`,
    );

    expect(readZones(text)).toEqual(['A', 'B']);
  });
});
