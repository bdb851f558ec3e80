import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getPropertyOptions } from '@/api/@tanstack/react-query.gen';
import { AdminPage } from '@/components/layout/AdminPage';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { joinDetails, splitAddress } from '@/domain/formatting';
import { useApiClient } from '@/hooks/useActiveSession';
import { NotFoundGuard } from '@/screens/admin/components/NotFoundGuard';
import { useBackLink } from '@/screens/admin/hooks/useBackLink';
import type { AdminStackParams } from '@/screens/routes';

import { LatestConditionCard } from './components/LatestConditionCard';
import { PropertyActions } from './components/PropertyActions';
import { PropertyDetailsCards } from './components/PropertyDetailsCards';
import { SurveyHistoryCard } from './components/SurveyHistoryCard';

export function PropertyDetailScreen({
  navigation,
  route,
}: NativeStackScreenProps<AdminStackParams, 'PropertyDetail'>): ReactElement {
  const client = useApiClient();
  const backLink = useBackLink('PropertyList');
  const query = useQuery(getPropertyOptions({ client, path: { id: route.params.propertyId } }));
  const property = query.data;
  const address = property && splitAddress(property.address);

  function openSurvey(surveyId: string): void {
    navigation.navigate('SurveyReview', { surveyId });
  }

  return (
    <AdminPage
      title={address?.addressLine ?? 'Property'}
      subtitle={property && joinDetails(address?.locality, property.postcode, property.reference)}
      badge={property?.deleted && <Badge label="Deleted" tone="error" />}
      backLink={backLink}
      actions={property && <PropertyActions property={property} />}
    >
      <NotFoundGuard error={query.error} onOpenList={backLink.onPress}>
        <QueryView query={query}>
          {(detail) => (
            <>
              {detail.deleted && (
                <Notice tone="warning" title="This property is deleted.">
                  It is left out of lists and figures. Restore it to edit or survey it. Its
                  cancelled surveys can then be reinstated.
                </Notice>
              )}
              <PropertyDetailsCards property={detail} />
              <SurveyHistoryCard surveys={detail.surveys} onOpenSurvey={openSurvey} />
              <LatestConditionCard conditions={detail.conditions} onOpenSurvey={openSurvey} />
            </>
          )}
        </QueryView>
      </NotFoundGuard>
    </AdminPage>
  );
}
