import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { StandalonePage } from '@/components/layout/StandalonePage';
import { Button } from '@/components/ui/Button';
import { useActiveSession } from '@/hooks/useActiveSession';
import type { RootStackParams } from '@/screens/routes';

export function NotFoundScreen({
  navigation,
}: NativeStackScreenProps<RootStackParams, 'NotFound'>): ReactElement {
  const isAdmin = useActiveSession().user.role === 'admin';

  return (
    <StandalonePage
      title="Page not found"
      description="The address may be mistyped, or the link may be out of date."
    >
      <Button
        label={isAdmin ? 'Go to Dashboard' : 'Go to My surveys'}
        onPress={() => navigation.popTo(isAdmin ? 'Admin' : 'Surveyor')}
      />
    </StandalonePage>
  );
}
