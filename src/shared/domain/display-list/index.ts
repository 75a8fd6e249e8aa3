export * from './colourChannels';
export * from './createDisplayList';
export * from './displayList';
export * from './formatSvgPathData';
export * from './paint';
export * from './palette';
export * from './pathBuilders';
export * from './TextContext';
