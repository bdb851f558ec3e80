import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { AdminShell } from '@/components/layout/AdminShell';
import type { NavigationItem } from '@/components/layout/navigationItem';
import { useActiveSession } from '@/hooks/useActiveSession';
import { SignOutDialog } from '@/screens/account/components/SignOutDialog';
import { useOpenCaseCount } from '@/screens/admin/hazards/hooks/useHazardCaseOverview';
import type { AdminStackParams } from '@/screens/routes';

import { ADMIN_AREAS } from './adminRoutes';

interface AdminLayoutProps extends PropsWithChildren {
  activeRouteName: string | undefined;
  onNavigate: (routeName: keyof AdminStackParams) => void;
}

export function AdminLayout({
  activeRouteName,
  onNavigate,
  children,
}: AdminLayoutProps): ReactElement {
  const { user, organisation } = useActiveSession();
  const openCaseCount = useOpenCaseCount();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  const items = ADMIN_AREAS.flatMap((routes): NavigationItem[] => {
    const railRoute = routes.find(({ rail }) => rail);
    if (!railRoute?.rail) {
      return [];
    }
    return [
      {
        label: railRoute.title,
        icon: railRoute.rail.icon,
        count: railRoute.name === 'HazardCaseList' ? openCaseCount : undefined,
        isActive: routes.some(({ name }) => name === activeRouteName),
        onPress: () => onNavigate(railRoute.name),
      },
    ];
  });

  return (
    <AdminShell
      items={items}
      account={{
        displayName: user.displayName,
        organisationName: organisation.name,
        isActive: activeRouteName === 'AdminAccount',
        onPress: () => onNavigate('AdminAccount'),
      }}
      onSignOut={() => setIsSignOutOpen(true)}
    >
      {children}
      {isSignOutOpen && <SignOutDialog onClose={() => setIsSignOutOpen(false)} />}
    </AdminShell>
  );
}
