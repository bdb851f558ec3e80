import type { IconName } from '@/components/ui/Icon';

export interface NavigationItem {
  label: string;
  icon: IconName;
  /** Shown in red when above zero. */
  count?: number;
  isActive: boolean;
  onPress: () => void;
}
