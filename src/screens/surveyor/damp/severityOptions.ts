import { DAMP_SEVERITY_LABELS } from '@/domain/labels';
import { SEVERITY_TONES } from '@/theme/appearance';

import { buildToneOptions } from '../records/toneOptions';

export const SEVERITY_OPTIONS = buildToneOptions(DAMP_SEVERITY_LABELS, SEVERITY_TONES);
