import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { contentColumn } from '@/components/layout/ScreenBody';
import { ScreenFrame, type ScreenFrameProps } from '@/components/layout/ScreenFrame';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { splitAddress } from '@/domain/formatting';
import {
  getReadOnlyReason,
  type LocalSurveySummary,
  type ReadOnlyReason,
} from '@/domain/localSurvey';
import { palette, space, type Tone } from '@/theme/tokens';

import { ConflictNotice } from './ConflictNotice';
import { SyncBadge } from './SyncBadge';

const READ_ONLY_NOTICES: Record<ReadOnlyReason, { tone: Tone; message: string }> = {
  completed: {
    tone: 'success',
    message: 'This survey is completed. It is read-only unless your administrator returns it.',
  },
  approved: { tone: 'approved', message: 'This survey is approved, so it is read-only.' },
  unassigned: {
    tone: 'warning',
    message:
      'This survey was reassigned or cancelled, so it is read-only. Your unsent work is still on this phone.',
  },
};

interface SurveyFrameProps extends ScreenFrameProps {
  survey: LocalSurveySummary;
}

/** A ScreenFrame with Back, the address, the sync badge, and the read-only and conflict notices. */
export function SurveyFrame({ survey, children, ...frameProps }: SurveyFrameProps): ReactElement {
  const navigation = useNavigation();
  const readOnlyReason = getReadOnlyReason(survey);
  const readOnlyNotice = readOnlyReason && READ_ONLY_NOTICES[readOnlyReason];

  return (
    <ScreenFrame
      subtitle={splitAddress(survey.property.address).addressLine}
      onBack={navigation.goBack}
      trailing={<SyncBadge syncState={survey.syncState} />}
      {...frameProps}
    >
      {(readOnlyNotice !== null || survey.conflictNotice !== null) && (
        <Stack style={styles.noticeBar}>
          <Stack gap="sm" style={contentColumn}>
            <ConflictNotice survey={survey} />
            {readOnlyNotice && (
              <Notice tone={readOnlyNotice.tone} icon="lock-outline">
                {readOnlyNotice.message}
              </Notice>
            )}
          </Stack>
        </Stack>
      )}
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  noticeBar: {
    paddingVertical: space.sm,
    backgroundColor: palette.surface,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
});
