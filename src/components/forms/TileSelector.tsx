import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getToneFill } from '@/theme/appearance';
import { DISABLED_OPACITY, type FillColors, palette, radii, space } from '@/theme/tokens';

import { Field, type FieldProps } from './Field';
import type { Option } from './options';

const MIN_TILE_WIDTH = 64;
const UNSELECTED_COLORS: FillColors = { fill: palette.surface, text: palette.text };

export interface TileOption<Value> extends Option<Value> {
  /** A large line above the label, such as a grade's number. */
  figure?: string;
  /** From getToneFill or getGradeAppearance. The default is the primary fill. */
  selectedColors?: FillColors;
}

export interface TileSelectorProps<Value> extends FieldProps {
  options: readonly TileOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function TileSelector<Value extends string | number>({
  options,
  value,
  onChange,
  disabled = false,
  ...fieldProps
}: TileSelectorProps<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Field {...fieldProps}>
      <Row wrap role="radiogroup" aria-label={fieldProps.label} align="stretch">
        {options.map(({ figure, label, selectedColors = getToneFill('primary'), ...option }) => {
          const isSelected = option.value === value;
          const { fill, text } = isSelected ? selectedColors : UNSELECTED_COLORS;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={figure ? `${figure} ${label}` : label}
              aria-checked={isSelected}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.tile,
                {
                  flexBasis: MIN_TILE_WIDTH * fontScale,
                  backgroundColor: fill,
                  borderColor: isSelected ? fill : palette.outline,
                },
                disabled && !isSelected && styles.disabled,
              ]}
            >
              {figure !== undefined && (
                <Text variant="heading" weight="bold" style={{ color: text }}>
                  {figure}
                </Text>
              )}
              <Text
                variant={options.length > 3 ? 'caption' : 'body'}
                weight="medium"
                align="center"
                style={{ color: text }}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 52,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
