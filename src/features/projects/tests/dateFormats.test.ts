import { formatModifiedTime, formatSavedTime } from '#features/projects/domain';
import { createI18n } from '#shared/i18n';

const context = {
  locale: 'en-GB',
  now: new Date('2027-02-01T15:00'),
  translate: createI18n('en').t,
};

describe('formatModifiedTime', () => {
  it.each([
    ['2027-02-01T14:32', 'Today, 14:32'],
    ['2027-01-31T17:05', 'Yesterday, 17:05'],
    ['2027-01-04T10:00', '4 January'],
    ['2026-02-01T10:00', '1 February 2026'],
  ])('formats %s as %s', (localTime, expectedText) => {
    expect(formatModifiedTime(new Date(localTime), context)).toBe(expectedText);
  });
});

describe('formatSavedTime', () => {
  it.each([
    ['2027-02-01T14:32', '14:32'],
    ['2027-01-31T17:05', '31 January'],
  ])('formats %s as %s', (localTime, expectedText) => {
    expect(formatSavedTime(new Date(localTime), context)).toBe(expectedText);
  });
});
