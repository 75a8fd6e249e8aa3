/** The colours that a filter can give its elements. New filters take them in this order. */
export const FILTER_COLOURS = {
  red: '#E5484D',
  orange: '#F08C2E',
  yellow: '#E0B400',
  green: '#3FA65B',
  turquoise: '#1FA7AE',
  blue: '#3B82F6',
  purple: '#9061D9',
} as const;
