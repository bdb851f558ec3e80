import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { contentColumn } from '@/components/layout/ScreenBody';
import { ScreenFrame, type ScreenFrameProps } from '@/components/layout/ScreenFrame';
import { Notice } from '@/components/ui/Notice';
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
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.noticeBar}
          contentContainerStyle={styles.notices}
        >
          <ConflictNotice survey={survey} />
          {readOnlyNotice && (
            <Notice tone={readOnlyNotice.tone} icon="lock-outline">
              {readOnlyNotice.message}
            </Notice>
          )}
        </ScrollView>
      )}
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  notices: { ...contentColumn, gap: space.sm, paddingVertical: space.sm },
  noticeBar: {
    flexGrow: 0,
    flexShrink: 0,
    // With large text, the notices would otherwise leave no height for the body.
    maxHeight: '40%',
    backgroundColor: palette.surface,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
});
