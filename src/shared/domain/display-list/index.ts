export * from './colourChannels';
export * from './displayList';
export * from './paint';
export * from './TextContext';
