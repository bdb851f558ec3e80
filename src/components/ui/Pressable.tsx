import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { palette } from '@/theme/tokens';

export interface PressableProps extends Omit<
  NativePressableProps,
  'children' | 'style' | 'onPress'
> {
  ref?: Ref<View>;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** Set to false on the active destination, or inside a parent that shows the hover state. */
  hasHoverState?: boolean;
}

// react-native-web does not activate these roles with their standard key.
const ACTIVATION_KEYS: Partial<Record<string, string>> = {
  checkbox: ' ',
  radio: ' ',
  tab: ' ',
  menuitem: ' ',
  link: 'Enter',
};

/** The base of every control: adds hover, pressed and keyboard focus states. */
export function Pressable({
  children,
  style,
  onPress,
  role = 'button',
  hasHoverState = true,
  ...pressableProps
}: PressableProps): ReactElement {
  const [isHovered, setIsHovered] = useState(false);
  const borderRadius = StyleSheet.flatten(style)?.borderRadius;
  const layerStyle = [StyleSheet.absoluteFill, styles.stateLayer, { borderRadius }];

  function handleKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }): void {
    if (event.nativeEvent.key === ACTIVATION_KEYS[role] && !pressableProps.disabled) {
      event.preventDefault();
      onPress?.();
    }
  }

  return (
    <NativePressable
      {...pressableProps}
      {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
      role={role}
      onPress={() => onPress?.()}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[styles.focusRing, style]}
    >
      {({ pressed }) => (
        <>
          {isHovered && hasHoverState && !pressableProps.disabled && <View style={layerStyle} />}
          {children}
          {pressed && <View style={[layerStyle, styles.pressed]} />}
        </>
      )}
    </NativePressable>
  );
}

const styles = StyleSheet.create({
  focusRing: { outlineColor: palette.text, outlineOffset: -1 },
  stateLayer: { backgroundColor: palette.stateLayer, opacity: 0.04, pointerEvents: 'none' },
  pressed: { opacity: 0.12 },
});
