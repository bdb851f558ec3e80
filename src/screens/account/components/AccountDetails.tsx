import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/domain/formatting';
import { ROLE_LABELS } from '@/domain/labels';
import { useActiveSession } from '@/hooks/useActiveSession';
import { breakpoints, radii, space, tones } from '@/theme/tokens';

import { SignOutDialog } from './SignOutDialog';

function getInitials(displayName: string): string {
  const initials = displayName
    .trim()
    .split(/\s+/)
    .map(([firstCharacter]) => firstCharacter);
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}

export function AccountDetails({ signOutWarning }: { signOutWarning?: string }): ReactElement {
  const { user, organisation } = useActiveSession();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Stack gap="lg" style={styles.column}>
      <Card style={styles.profile}>
        <View aria-hidden style={styles.avatar}>
          <Text variant="figure" tone="inverse" maxFontSizeMultiplier={1.2}>
            {getInitials(user.displayName)}
          </Text>
        </View>
        <Text role="heading" aria-level={2} variant="title" align="center">
          {user.displayName}
        </Text>
        <Badge label={ROLE_LABELS[user.role]} tone="primary" />
      </Card>
      <Card isFlush>
        <ListRow icon="email-outline" title="Email" subtitle={user.email} />
        <ListRow icon="office-building-outline" title="Organisation" subtitle={organisation.name} />
        <ListRow icon="calendar-outline" title="Joined" subtitle={formatDate(user.createdAt)} />
        <ListRow
          icon="information-outline"
          title="Version"
          subtitle={Constants.expoConfig?.version}
        />
      </Card>
      <Button
        label="Sign out"
        icon="logout"
        variant="outlined"
        tone="error"
        onPress={() => setIsSignOutOpen(true)}
      />
      {isSignOutOpen && (
        <SignOutDialog warning={signOutWarning} onClose={() => setIsSignOutOpen(false)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: breakpoints.sideRail },
  profile: { alignItems: 'center', paddingVertical: space.xxl },
  avatar: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.primary.main,
  },
});
