import type { CadStyle } from '#features/underlays/domain/cad';
import { createBlock, listBatches, readContent, UNIT_LINE } from './dxfFixtures';

const TABLES = [
  '0=LTYPE|2=DASHED|49=2|49=-1',
  '0=LTYPE|2=GAS|49=5|49=-1|49=-2',
  '0=LAYER|2=Walls|62=1|6=Dashed|370=50',
  '0=LAYER|2=Off|62=-3',
  '0=LAYER|2=Frozen|62=5|70=1',
  '0=LAYER|2=Frozen in new viewports|62=7|70=2',
];

function readStyle(lineGroups: string, insertGroups = '8=0'): CadStyle & { layerName: string } {
  const drawing = readContent({
    header: ['9=$LTSCALE|40=10'],
    tables: TABLES,
    blocks: [createBlock('A', [`${UNIT_LINE}|${lineGroups}`])],
    entities: [`0=INSERT|2=A|${insertGroups}`],
  });
  const [{ style }] = listBatches(drawing);
  return { ...style, layerName: drawing.layers[style.layerIndex].name };
}

describe('layers', () => {
  it('lists off and frozen layers as hidden, and adds layers that only entities name', () => {
    const { layers } = readContent({ tables: TABLES, entities: [`${UNIT_LINE}|8=New`] });

    expect(layers).toMatchObject([
      { name: 'Walls', visible: true, colour: '#FF0000', lineType: 'Dashed' },
      { name: 'Off', visible: false, colour: '#00FF00' },
      { name: 'Frozen', visible: false },
      { name: 'Frozen in new viewports', visible: true },
      { name: 'New', visible: true },
    ]);
  });

  it('gives layer 0 in a block the layer of the reference', () => {
    expect(readStyle('8=0', '8=WALLS')).toMatchObject({
      layerName: 'Walls',
      colour: '#FF0000',
      dashes: [20, 10],
      lineWeight: 0.5,
    });
  });

  it('hides a whole block whose reference is frozen', () => {
    expect(readStyle('8=Walls', '8=Frozen').layerName).toBe('Frozen');
  });

  it('shows the other layers of a block whose reference is off', () => {
    expect(readStyle('8=Walls', '8=Off').layerName).toBe('Walls');
  });
});

describe('entity properties', () => {
  it('takes BYBLOCK from the reference', () => {
    const style = readStyle('8=Off|62=0|6=ByBlock|370=-2', '62=4|6=DASHED|370=35');

    expect(style).toMatchObject({ colour: '#00FFFF', dashes: [20, 10], lineWeight: 0.35 });
  });

  it.each([
    ['62=7', 'ink'],
    ['62=30', '#FF7F00'],
    ['62=151', '#7FBFFF'],
    [`62=1|420=${0x123456}`, '#123456'],
  ])('converts the colour %s', (groups, expected) => {
    expect(readStyle(groups).colour).toBe(expected);
  });

  it('merges the gaps around the symbol of a complex line type', () => {
    expect(readStyle('6=GAS|48=0.5').dashes).toEqual([25, 15]);
  });
});

describe('units', () => {
  it.each([
    { unitCode: 6, length: 4.2, lengthMm: 4200 },
    { unitCode: 1, length: 120, lengthMm: 3048 },
  ])('follows $unitCode in INSUNITS and ignores MEASUREMENT', ({ unitCode, length, lengthMm }) => {
    const { bounds, mmPerUnit } = readContent({
      header: ['9=$MEASUREMENT|70=0', `9=$INSUNITS|70=${unitCode}`],
      entities: [`0=LINE|11=${length}|21=0`],
    });

    expect(bounds.maxX * mmPerUnit!).toBeCloseTo(lengthMm);
  });

  it('states no unit for a file without one', () => {
    expect(readContent({ entities: [UNIT_LINE] }).mmPerUnit).toBeNull();
  });
});
