export * from './BufferedTextField';
export * from './Button';
export * from './Choice';
export * from './IconButton';
export * from './SegmentedControl';
export * from './SwitchRow';
export * from './TextField';
export * from './Slider';
