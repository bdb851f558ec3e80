import { useHazardCaseOverview } from './useHazardCaseOverview';

export function useOpenHazardCaseCount(): number | undefined {
  return useHazardCaseOverview().data?.openCount;
}
