import { createScanItem, FIXED_ROOM } from '#test/builders/scans';
import { MAXIMUM_SCAN_ITEM_COUNT, parseRoomPlanJson } from '../domain';

const WALL = createScanItem([0, 0], [4000, 0]);

const parseRoom = room => parseRoomPlanJson(JSON.stringify(room));
const createRefusal = (code, parameters = {}) => expect.objectContaining({ code, parameters });

describe('parseRoomPlanJson', () => {
  it('reads the type, size, confidence and wall of an item', () => {
    const { items } = parseRoom(FIXED_ROOM);

    expect(items.find(item => item.type === 'window')).toMatchObject({
      dimensions: { w: 1.2, h: 1.2, d: 0 },
      confidence: 'medium',
      parentId: items[1].id,
    });
  });

  it('reads a transform that is written as four columns', () => {
    const columns = [0, 4, 8, 12].map(index => WALL.transform.slice(index, index + 4));

    expect(parseRoom({ walls: [{ ...WALL, transform: columns }] })).toEqual(
      parseRoom({ walls: [WALL] }),
    );
  });

  it('reads the merged lists of a structure in place of its rooms', () => {
    expect(parseRoom({ walls: [WALL], rooms: [FIXED_ROOM] }).items).toHaveLength(1);
  });

  it('reads the rooms of a structure that has no merged lists', () => {
    expect(parseRoom({ rooms: [{ walls: [WALL] }, { walls: [WALL] }] }).items).toHaveLength(2);
  });

  it('tells a shelf from a cabinet by its attributes', () => {
    const shelf = { ...WALL, category: { storage: {} }, attributes: { StorageType: 'shelf' } };

    expect(parseRoom({ walls: [], objects: [shelf] }).items[0].subtype).toBe('shelf');
  });

  it('refuses a truncated file', () => {
    const text = JSON.stringify(FIXED_ROOM).slice(0, 200);

    expect(() => parseRoomPlanJson(text)).toThrow(
      createRefusal('invalidJson', { detail: expect.stringContaining('SyntaxError') }),
    );
  });

  it.each([[null], [[]], [{ name: 'lintel' }]])('refuses %j, which is not a scan', value => {
    expect(() => parseRoom(value)).toThrow(createRefusal('notRoomPlan'));
  });

  it.each([
    ['walls.0.transform', { transform: [1, 0, 0] }],
    ['walls.0.transform', { transform: Array(16).fill(0) }],
    ['walls.0.dimensions.0', { dimensions: [-4, 2.5, 0] }],
    ['walls.0.dimensions.0', { dimensions: [4000, 2500, 0] }],
  ])('names %s as the fault of %j', (field, fields) => {
    expect(() => parseRoom({ walls: [{ ...WALL, ...fields }] })).toThrow(
      createRefusal('invalidField', { field }),
    );
  });

  it('refuses more items than its limit', () => {
    const walls = Array(MAXIMUM_SCAN_ITEM_COUNT + 1).fill(WALL);

    expect(() => parseRoom({ walls })).toThrow(createRefusal('tooManyItems', { maximum: 1000 }));
  });
});
