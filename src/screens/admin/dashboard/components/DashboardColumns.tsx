import type { ReactElement, ReactNode } from 'react';

import { Row, Stack } from '@/components/ui/Stack';
import { useBreakpoints } from '@/hooks/useBreakpoints';

interface DashboardColumnsProps {
  main: ReactNode;
  children: ReactNode;
}

/** In one column, `children` come first, because they hold the urgent figures. */
export function DashboardColumns({ main, children }: DashboardColumnsProps): ReactElement {
  const { isWide } = useBreakpoints();
  if (!isWide) {
    return (
      <Stack gap="lg">
        {children}
        {main}
      </Stack>
    );
  }
  return (
    <Row gap="lg" align="stretch">
      <Stack flex={8}>{main}</Stack>
      <Stack flex={5} gap="lg">
        {children}
      </Stack>
    </Row>
  );
}
