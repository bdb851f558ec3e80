import type { ReactElement } from 'react';

import { RemotePhotoStrip } from '@/components/photos/RemotePhotoStrip';
import { CaptionedText } from '@/components/table/CaptionedText';
import type { Column } from '@/components/table/columns';
import { formatDate } from '@/domain/formatting';
import { getRecordLabel } from '@/domain/recordLabels';
import { filterByParent } from '@/domain/recordParents';
import type { SurveyRecord } from '@/domain/surveyRecords';

import type { Review } from '../../hooks/useReview';
import { describeAuthorship } from '../../recordText';

/** Returns null when `record` has no photos, so that a phone's card omits the row. */
export function renderRecordPhotos(
  { survey, referenceData }: Review,
  record: SurveyRecord,
): ReactElement | null {
  const photos = filterByParent(survey.photos, record.id);
  if (photos.length === 0) {
    return null;
  }
  return (
    <RemotePhotoStrip photos={photos} subject={getRecordLabel(survey, record, referenceData)} />
  );
}

/** The Notes, Photos and Recorded columns, which end each table of findings. */
export function buildEvidenceColumns<Item>(
  review: Review,
  getRecord: (item: Item) => (SurveyRecord & { notes: string }) | undefined,
): Column<Item>[] {
  return [
    { title: 'Notes', flex: 1.4, renderCell: (item) => getRecord(item)?.notes },
    {
      title: 'Photos',
      renderCell: (item) => {
        const record = getRecord(item);
        return record && renderRecordPhotos(review, record);
      },
    },
    {
      title: 'Recorded',
      width: 92,
      renderCell: (item) => {
        const record = getRecord(item);
        return (
          record && (
            <CaptionedText caption={describeAuthorship(review, record).join('\n')}>
              {formatDate(record.recordedAt, 'dayMonthTime')}
            </CaptionedText>
          )
        );
      },
    },
  ];
}
