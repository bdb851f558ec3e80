import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type TextInput as NativeTextInput,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useControlSize } from '@/hooks/useControlSize';
import { palette, space, tones } from '@/theme/tokens';
import { typeScale } from '@/theme/typography';

import { Field, type FieldProps } from './Field';

const ICON_SIZE = 22;

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, keyof FieldProps | 'ref' | 'left' | 'right' | 'mode'> {
  ref?: Ref<NativeTextInput>;
  icon?: IconName;
  /** Marks the input when an enclosing Field shows its error. */
  isInvalid?: boolean;
  /** A unit, such as "years". */
  suffix?: string;
  /** A control inside the field's right edge. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isInvalid = Boolean(error),
  style,
  icon,
  suffix,
  trailing,
  disabled = false,
  multiline,
  contentStyle,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { height, textVariant } = useControlSize();
  const { fontScale } = useWindowDimensions();
  const [trailingWidth, setTrailingWidth] = useState(0);
  const { fontSize, lineHeight } = typeScale[textVariant];

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View>
        <TextInput
          {...inputProps}
          mode="outlined"
          aria-label={label}
          accessibilityHint={error ?? hint ?? suffix}
          // Paper limits the font scale to 1.5 by default, and 0 removes the limit.
          maxFontSizeMultiplier={0}
          aria-invalid={isInvalid}
          // Paper's `disabled` fades the value below a readable contrast.
          aria-disabled={disabled}
          editable={!disabled}
          error={isInvalid}
          multiline={multiline}
          outlineColor={disabled ? palette.track : palette.outline}
          style={[
            { fontSize, backgroundColor: disabled ? tones.neutral.tint : palette.surface },
            !multiline && { height: Math.max(height, lineHeight * fontScale + space.lg) },
          ]}
          contentStyle={[
            {
              paddingLeft: icon ? ICON_SIZE + space.xl : space.md,
              paddingRight: Math.max(trailingWidth, space.md),
            },
            multiline && styles.multiline,
            // Android cannot scroll an input that is not editable.
            multiline && !disabled && styles.scrollable,
            contentStyle,
          ]}
        />
        {icon && (
          <View style={[styles.adornment, styles.icon]}>
            <Icon name={icon} size={ICON_SIZE} color={tones.primary.main} />
          </View>
        )}
        <View
          style={[styles.adornment, styles.trailing]}
          onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
        >
          {suffix !== undefined && (
            <Text variant={textVariant} tone="neutral" style={styles.suffix}>
              {suffix}
            </Text>
          )}
          {trailing}
        </View>
      </View>
    </Field>
  );
}

interface NumberFieldProps extends TextFieldProps {
  allowsDecimal?: boolean;
}

/** A TextField with the number pad. Its value stays text. */
export function NumberField({
  allowsDecimal = false,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  return (
    <TextField
      inputMode={allowsDecimal ? 'decimal' : 'numeric'}
      returnKeyType="done"
      autoComplete="off"
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 72, paddingTop: space.md, paddingBottom: space.md },
  scrollable: { maxHeight: 160 },
  adornment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  icon: { left: space.md, pointerEvents: 'none' },
  trailing: { right: 0, pointerEvents: 'box-none' },
  suffix: { paddingLeft: space.xs, paddingRight: space.md, pointerEvents: 'none' },
});
