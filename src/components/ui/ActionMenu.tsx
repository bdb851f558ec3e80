import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import {
  palette,
  radii,
  shadows,
  space,
  type Tone,
  tones,
  TOUCH_TARGET_SIZE,
} from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Pressable } from './Pressable';
import { Text } from './Text';

const MENU_PADDING = space.sm;

export interface MenuAction {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

interface ActionMenuProps {
  /** The accessible name of the button that opens the menu. */
  label?: string;
  actions: MenuAction[];
  variant?: 'plain' | 'outlined';
}

/** Paper's Menu is unsuitable: it moves focus to its anchor shortly after it mounts or closes. */
export function ActionMenu({
  label = 'More actions',
  actions,
  variant,
}: ActionMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [position, setPosition] = useState<ViewStyle>();
  const anchorRef = useRef<View>(null);
  const windowSize = useWindowDimensions();

  function openMenu(): void {
    anchorRef.current?.measureInWindow((x, y, width, height) => {
      const menuHeight = actions.length * TOUCH_TARGET_SIZE + 2 * MENU_PADDING;
      const fitsBelow = y + height + menuHeight + space.xxxl <= windowSize.height;
      setPosition({
        top: fitsBelow ? y + height : Math.max(y - menuHeight, space.xxxl),
        right: windowSize.width - x - width,
      });
    });
    setIsOpen(true);
  }

  function closeMenu(): void {
    setIsOpen(false);
  }

  function runAction(action: MenuAction): void {
    closeMenu();
    action.onPress();
  }

  return (
    <>
      <View ref={anchorRef} collapsable={false}>
        <IconButton icon="dots-vertical" label={label} variant={variant} onPress={openMenu} />
      </View>
      {isOpen && (
        <Overlay
          label={label}
          isBackdropVisible={false}
          onClose={closeMenu}
          onBackdropPress={closeMenu}
        >
          <View
            role="menu"
            aria-label={label}
            onAccessibilityEscape={closeMenu}
            style={[styles.menu, position]}
          >
            {actions.map((action) => (
              <Pressable
                key={action.label}
                role="menuitem"
                onPress={() => runAction(action)}
                style={styles.item}
              >
                <Icon
                  name={action.icon}
                  size={20}
                  color={action.tone ? tones[action.tone].main : palette.mutedText}
                />
                <Text tone={action.tone}>{action.label}</Text>
              </Pressable>
            ))}
          </View>
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    paddingVertical: MENU_PADDING,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
    boxShadow: shadows.overlay,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minWidth: 200,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: space.lg,
  },
});
