import type { NavigatorScreenParams } from '@react-navigation/native';

export type SurveyorTabParams = {
  MySurveys: undefined;
  SyncStatus: undefined;
  Account: undefined;
};

type SurveyParams = { surveyId: string };

/** The finding that a new hazard or repair line links to. Omitted for the survey itself. */
type FindingParentParams = { parentType?: 'element' | 'damp'; parentId?: string };

export type SurveyorStackParams = {
  SurveyorTabs: NavigatorScreenParams<SurveyorTabParams> | undefined;
  SurveyOverview: SurveyParams;
  ElementList: SurveyParams & { elementKey?: string };
  RoomList: SurveyParams & { dampFindingId?: string };
  RepairList: SurveyParams;
  RepairEditor: SurveyParams & FindingParentParams & { repairLineId?: string };
  HazardList: SurveyParams;
  HazardEditor: SurveyParams & FindingParentParams & { hazardId?: string; category?: string };
  PhotoList: SurveyParams;
  NoAccess: SurveyParams & { noAccessVisitId?: string };
  CompleteSurvey: SurveyParams;
};

/** A list's filters, sort order and page number, as the strings of a web address. */
export type ListParams = Partial<Record<string, string>>;

export type AdminStackParams = {
  Dashboard: ListParams | undefined;
  SurveyList: ListParams | undefined;
  SurveyReview: SurveyParams;
  PropertyList: ListParams | undefined;
  PropertyDetail: { propertyId: string };
  PropertyImport: undefined;
  HazardCaseList: ListParams | undefined;
  HazardCaseDetail: { hazardCaseId: string };
  Renewals: ListParams | undefined;
  RateSetList: ListParams | undefined;
  RateSetDetail: ListParams & { rateSetId: string };
  RateImport: undefined;
  UserList: ListParams | undefined;
  AdminAccount: undefined;
};

export type RootStackParams = {
  /** `next` is the path to open after sign-in. */
  SignIn: { next?: string } | undefined;
  Admin: NavigatorScreenParams<AdminStackParams> | undefined;
  Surveyor: NavigatorScreenParams<SurveyorStackParams> | undefined;
  DashboardRefused: undefined;
  NotFound: undefined;
};
