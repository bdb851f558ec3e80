import type { DampSeverity, HazardUrgency, RepairPriority, SurveyStatus } from '@/api';

import { type FillColors, palette, type Tone, tones } from './tokens';

export const STATUS_APPEARANCE = {
  assigned: { tone: 'primary', icon: 'calendar-clock' },
  in_progress: { tone: 'warning', icon: 'clipboard-edit' },
  completed: { tone: 'success', icon: 'clipboard-check' },
  returned: { tone: 'error', icon: 'keyboard-return' },
  approved: { tone: 'approved', icon: 'check-decagram' },
} as const satisfies Record<SurveyStatus, { tone: Tone; icon: string }>;

export const SEVERITY_TONES: Record<DampSeverity, Tone> = {
  none: 'success',
  minor: 'primary',
  moderate: 'warning',
  severe: 'error',
};

export const URGENCY_TONES: Record<HazardUrgency, Tone> = {
  emergency: 'error',
  significant: 'warning',
  monitor: 'neutral',
};

export const PRIORITY_TONES: Record<RepairPriority, Tone> = {
  emergency: 'error',
  urgent: 'warning',
  routine: 'primary',
  planned: 'neutral',
};

type GradeAppearance = FillColors & { tone: Tone };

const GRADE_APPEARANCE: Record<number, GradeAppearance> = {
  1: { tone: 'success', fill: tones.success.chart, text: palette.stateLayer },
  2: { tone: 'success', fill: '#a3d58a', text: palette.text },
  3: { tone: 'warning', fill: tones.warning.chart, text: palette.text },
  4: { tone: 'error', fill: tones.error.chart, text: palette.inverseText },
};

export function getGradeAppearance(grade: number): GradeAppearance {
  const appearance = GRADE_APPEARANCE[grade];
  if (appearance === undefined) {
    throw new RangeError(`grade must be an integer from 1 to 4, received ${grade}`);
  }
  return appearance;
}

export function getToneFill(tone: Tone): FillColors {
  return { fill: tones[tone].main, text: palette.inverseText };
}
