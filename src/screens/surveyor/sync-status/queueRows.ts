import { formatInteger, splitAddress } from '@/domain/formatting';
import { groupBy } from '@/domain/groupBy';
import type { PendingItem } from '@/services/sync/pendingItems';

export type QueueRow = { key: string } & (
  | { kind: 'section'; title: string }
  | { kind: 'item'; item: PendingItem; surveyTitle: string | null; isLastOfSurvey: boolean }
);

/** Returns a heading and then `items` by survey. A survey's first item carries its title. */
export function buildSectionRows(title: string, items: PendingItem[]): QueueRow[] {
  if (items.length === 0) {
    return [];
  }
  const itemRows = [...groupBy(items, (item) => item.surveyId).values()].flatMap((surveyItems) =>
    surveyItems.map((item, index) => ({
      kind: 'item' as const,
      key: item.id,
      item,
      surveyTitle: index === 0 ? splitAddress(item.address).addressLine : null,
      isLastOfSurvey: index === surveyItems.length - 1,
    })),
  );
  return [
    { kind: 'section', key: title, title: `${title} · ${formatInteger(items.length)}` },
    ...itemRows,
  ];
}
