import { setParameter } from '#features/editor/application';
import { createTestEditor } from '#test/builders/createTestEditor';

function setProjectParameter(key, value) {
  const editor = createTestEditor();
  const result = editor.runTransaction(setParameter([editor.model.getProject().id], key, value));
  return { project: editor.model.getProject(), error: result.error };
}

describe('project settings', () => {
  it.each([
    ['name', ' Villa ', { name: 'Villa' }],
    ['units', 'ft-in', { units: 'ft-in' }],
    ['lat', -33.87, { location: { lat: -33.87 } }],
    ['lon', 151.21, { location: { lon: 151.21 } }],
    ['northAngle', 375, { northAngle: 15 }],
    ['minimumRiser', 140, { riserRange: { minimum: 140, maximum: 190 } }],
  ])('stores %s', (key, value, expectedFields) => {
    expect(setProjectParameter(key, value).project).toMatchObject(expectedFields);
  });

  it.each([
    ['name', ' ', 'emptyName'],
    ['lat', 91, 'coordinateOutOfRange'],
    ['maximumRiser', 140, 'riserRangeInvalid'],
  ])('refuses %s of %j', (key, value, expectedCode) => {
    expect(setProjectParameter(key, value).error.code).toBe(expectedCode);
  });
});
