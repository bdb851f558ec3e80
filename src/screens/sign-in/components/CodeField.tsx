import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { LiveText } from '@/components/ui/LiveText';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { palette, radii, tones } from '@/theme/tokens';
import { typeScale } from '@/theme/typography';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** One transparent input covers the boxes, so paste, autofill and screen readers see one field. */
export function CodeField({ value, error, onChange, onSubmit }: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <Stack gap="sm">
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.activeBox,
                error !== undefined && styles.invalidBox,
              ]}
            >
              <Text variant="pageTitle">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={`${CODE_LENGTH}-digit code`}
          value={value}
          // maxLength would truncate a pasted "123 456" before the space is removed.
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error !== undefined && (
        <LiveText role="alert" tone="error">
          {error}
        </LiveText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radii.control,
  },
  activeBox: { borderWidth: 2, borderColor: tones.primary.main },
  invalidBox: { borderColor: tones.error.main },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { ...typeScale.bodyLarge, opacity: 0.02, color: 'transparent' },
});
