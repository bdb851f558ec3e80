import { buildOptions } from '@/components/forms/options';
import type { TileOption } from '@/components/forms/TileSelector';
import { getToneFill } from '@/theme/appearance';
import type { Tone } from '@/theme/tokens';

/** Tiles that take their value's tone when selected. */
export function buildToneOptions<Value extends string>(
  labels: Record<Value, string>,
  valueTones: Record<Value, Tone>,
): TileOption<Value>[] {
  return buildOptions(labels).map((option) => ({
    ...option,
    selectedColors: getToneFill(valueTones[option.value]),
  }));
}
