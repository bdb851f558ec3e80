import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';

import { palette, space, type Tone, tones, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { Text } from './Text';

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

export function ActionMenu({
  label = 'More actions',
  actions,
  variant,
}: ActionMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: MenuAction): void {
    setIsOpen(false);
    action.onPress();
  }

  return (
    <Menu
      visible={isOpen}
      onDismiss={() => setIsOpen(false)}
      anchorPosition="bottom"
      anchor={
        <IconButton
          icon="dots-vertical"
          label={label}
          variant={variant}
          onPress={() => setIsOpen(true)}
        />
      }
    >
      <View role="menu" aria-label={label}>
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
    </Menu>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minWidth: 200,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: space.lg,
  },
});
