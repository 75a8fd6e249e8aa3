import { useMemo } from 'react';
import type { ColourResolver } from '#shared/domain/display-list';
import { useThemeColours, useThemeName } from '#shared/ui';
import { createScreenColourResolver } from '../domain';

export function useScreenColourResolver(): ColourResolver {
  const colours = useThemeColours();
  const isDark = useThemeName() === 'dark';
  return useMemo(() => {
    const { foreground: ink, mutedForeground: muted, link: accent, paper, snap, error } = colours;
    return createScreenColourResolver({ ink, muted, accent, paper, snap, error }, isDark);
  }, [colours, isDark]);
}
