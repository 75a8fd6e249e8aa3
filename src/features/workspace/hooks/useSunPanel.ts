import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import { createContinuousEdit } from '#features/editor/application';
import type { SunSettings, View } from '#features/model/domain';
import { useLocale } from '#features/settings';
import { setSun } from '#features/views/application';
import {
  calculateSunPosition,
  formatUtcOffset,
  getUtcOffsetMinutes,
  UTC_OFFSETS,
} from '#features/views/domain';
import type { Choice } from '#shared/ui';
import { useLiveModel, useWorkspace } from './WorkspaceContext';

interface SunPanelViewModel {
  readonly dateText: string;
  readonly timeText: string;
  readonly positionText: string;
  readonly utcOffsetMinutes: number;
  readonly utcOffsetChoices: readonly Choice<number>[];
  /** Starts the undo step that the following calls of `slideSun` share. */
  startSlide(): void;
  slideSun(fields: Partial<SunSettings>): void;
  commitSun(fields: Partial<SunSettings>): void;
}

export function useSunPanel({ id, sun }: View): SunPanelViewModel {
  const { t } = useTranslation('presentation');
  const { editor } = useWorkspace();
  const { runCommand } = useCommandRunner(editor);
  const project = useLiveModel().getProject();
  const slide = useRef(createContinuousEdit(editor));
  const locale = useLocale();
  const formats = useMemo(
    () => ({
      date: new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long', timeZone: 'UTC' }),
      time: new Intl.DateTimeFormat(locale, {
        hour: 'numeric',
        minute: '2-digit',
        timeZone: 'UTC',
      }),
    }),
    [locale],
  );
  // The site's clock time is formatted as if it were UTC, so the device's zone plays no part.
  const clockTime = new Date(sun.date).setUTCMinutes(sun.minuteOfDay);
  const { azimuth, altitude } = calculateSunPosition(sun, project);

  return {
    dateText: formats.date.format(clockTime),
    timeText: formats.time.format(clockTime),
    positionText:
      altitude > 0
        ? t('sun.position', { azimuth: Math.round(azimuth), altitude: Math.round(altitude) })
        : t('sun.night'),
    utcOffsetMinutes: getUtcOffsetMinutes(sun, project),
    utcOffsetChoices: UTC_OFFSETS.map(value => ({ value, label: formatUtcOffset(value) })),
    startSlide: () => {
      slide.current = createContinuousEdit(editor);
    },
    slideSun: fields => slide.current(setSun(id, fields)),
    commitSun: fields => runCommand(setSun(id, fields)),
  };
}
