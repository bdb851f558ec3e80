import { formatCount } from '@/domain/formatting';

export function formatPropertyCount(count: number): string {
  return formatCount(count, 'property', 'properties');
}

/** A list's subtitle: "2,400 properties", or "12 matching properties" when it is filtered. */
export function formatListCount(
  count: number,
  { hasFilters }: { hasFilters: boolean },
  singular: string,
  plural = `${singular}s`,
): string {
  const prefix = hasFilters ? 'matching ' : '';
  return formatCount(count, prefix + singular, prefix + plural);
}
