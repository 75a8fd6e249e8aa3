import type { LucideIcon, LucideProps } from 'lucide-react-native';
import { forwardRef } from 'react';
import Svg, { Path } from 'react-native-svg';

/**
 * `pathData` is on lucide's 24 px grid. lucide exports `createLucideIcon` only from its index, which
 * loads every icon.
 */
export function createPathIcon(name: string, pathData: string): LucideIcon {
  const PathIcon = forwardRef<Svg, LucideProps>(({ size, color, ...props }, ref) => (
    <Svg ref={ref} width={size} height={size} viewBox="0 0 24 24" stroke={color} {...props}>
      <Path d={pathData} fill="none" strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  ));
  PathIcon.displayName = name;
  return PathIcon;
}
