import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useControlSize } from '@/hooks/useControlSize';
import { palette, radii, space, tones } from '@/theme/tokens';
import { typeScale } from '@/theme/typography';

import type { Option } from './options';

interface PickerControlProps {
  label: string;
  options: readonly Option<string>[];
  value: string;
  onChange: (value: string) => void;
  isPlaceholder: boolean;
  outlineColor: string;
  disabled: boolean;
}

/** A styled box over the platform's picker. The iOS picker is a wheel, so it opens in a dialog. */
export function PickerControl({
  label,
  options,
  value,
  onChange,
  isPlaceholder,
  outlineColor,
  disabled,
}: PickerControlProps): ReactElement {
  const { height, textVariant } = useControlSize();
  const { isPhone } = useBreakpoints();
  const [isActive, setIsActive] = useState(false);
  const deactivate = (): void => setIsActive(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const isWheel = Platform.OS === 'ios';

  const box = (
    <View
      aria-hidden={!isWheel}
      style={[
        styles.box,
        { minHeight: height, borderColor: outlineColor },
        isActive && styles.active,
        disabled && styles.disabled,
      ]}
    >
      <Text
        variant={textVariant}
        tone={isPlaceholder ? 'neutral' : undefined}
        numberOfLines={isPhone ? undefined : 1}
        style={styles.value}
      >
        {selectedLabel}
      </Text>
      <Icon name="menu-down" color={palette.secondaryText} />
    </View>
  );
  const picker = (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      enabled={!disabled}
      prompt={label}
      {...(Platform.OS !== 'web' && { numberOfLines: 2 })}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      onFocus={() => setIsActive(true)}
      onBlur={deactivate}
      style={!isWheel && [StyleSheet.absoluteFill, styles.transparentPicker]}
      itemStyle={styles.wheelItem}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <View>
        {box}
        {picker}
      </View>
    );
  }
  return (
    <>
      <Pressable
        role="combobox"
        aria-label={label}
        aria-valuetext={selectedLabel}
        disabled={disabled}
        onPress={() => setIsActive(true)}
      >
        {box}
      </Pressable>
      {isActive && (
        <Dialog
          title={label}
          onClose={deactivate}
          actions={<Button label="Done" onPress={deactivate} />}
        >
          {picker}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderWidth: 1,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
  },
  active: { borderColor: tones.primary.main, boxShadow: `inset 0 0 0 1px ${tones.primary.main}` },
  disabled: { borderColor: palette.track, backgroundColor: tones.neutral.tint },
  value: { flexGrow: 1, flexShrink: 1 },
  transparentPicker: {
    width: '100%',
    height: '100%',
    fontSize: typeScale.bodyLarge.fontSize,
    // TalkBack skips a view whose opacity is 0.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
  wheelItem: { color: palette.text, fontSize: typeScale.heading.fontSize },
});
