import { useAdminNavigation } from './useAdminNavigation';

const LIST_TITLES = {
  SurveyList: 'Surveys',
  PropertyList: 'Properties',
  HazardCaseList: 'Hazards',
  RateSetList: 'Schedule of rates',
};

/** AdminPage's `backLink`. The list keeps its filters, sort order and page. */
export function useBackLink(routeName: keyof typeof LIST_TITLES): {
  label: string;
  onPress: () => void;
} {
  const navigation = useAdminNavigation();
  return {
    label: `Back to ${LIST_TITLES[routeName]}`,
    onPress: () => navigation.popTo(routeName, undefined, { merge: true }),
  };
}
