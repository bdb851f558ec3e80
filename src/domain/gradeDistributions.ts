import type { GradeDistribution } from '@/api';

const POOR_GRADE = 3;

export function countPoorOrWorse({ grades }: GradeDistribution): number {
  return grades
    .filter(({ grade }) => grade >= POOR_GRADE)
    .reduce((total, { propertyCount }) => total + propertyCount, 0);
}

export function sortWorstFirst(distributions: GradeDistribution[]): GradeDistribution[] {
  const getPoorShare = (item: GradeDistribution) => countPoorOrWorse(item) / item.propertyCount;
  return [...distributions].sort((first, second) => getPoorShare(second) - getPoorShare(first));
}
