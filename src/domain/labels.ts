import type {
  DampCause,
  DampSeverity,
  HazardLikelihood,
  HazardUrgency,
  NoAccessReason,
  PropertyType,
  ReferenceData,
  RepairPriority,
  Role,
  SurveyStatus,
  SurveyType,
} from '@/api';

export const ROLE_LABELS: Record<Role, string> = { surveyor: 'Surveyor', admin: 'Administrator' };

export const PROPERTY_TYPE_LABELS: Record<PropertyType, string> = {
  house: 'House',
  flat: 'Flat',
  bungalow: 'Bungalow',
  maisonette: 'Maisonette',
  other: 'Other',
};

export const SURVEY_TYPE_LABELS: Record<SurveyType, string> = {
  stock_condition: 'Stock condition',
  repairs: 'Repairs',
  damp_mould: 'Damp and mould',
};

export const SURVEY_STATUS_LABELS: Record<SurveyStatus, string> = {
  assigned: 'Assigned',
  in_progress: 'In progress',
  completed: 'Completed',
  returned: 'Returned',
  approved: 'Approved',
};

export const GRADES = [1, 2, 3, 4] as const;

export const GRADE_LABELS: Record<number, string> = {
  1: 'Good',
  2: 'Fair',
  3: 'Poor',
  4: 'Very poor',
};

export const DAMP_SEVERITY_LABELS: Record<DampSeverity, string> = {
  none: 'None',
  minor: 'Minor',
  moderate: 'Moderate',
  severe: 'Severe',
};

export const DAMP_CAUSE_LABELS: Record<DampCause, string> = {
  condensation: 'Condensation',
  penetrating: 'Penetrating',
  rising: 'Rising',
  leak: 'Leak',
  unknown: 'Unknown',
};

export const HAZARD_LIKELIHOOD_LABELS: Record<HazardLikelihood, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

export const HAZARD_URGENCY_LABELS: Record<HazardUrgency, string> = {
  emergency: 'Emergency',
  significant: 'Significant',
  monitor: 'Monitor',
};

export const REPAIR_PRIORITY_LABELS: Record<RepairPriority, string> = {
  emergency: 'Emergency',
  urgent: 'Urgent',
  routine: 'Routine',
  planned: 'Planned',
};

export const NO_ACCESS_REASON_LABELS: Record<NoAccessReason, string> = {
  nobody_home: 'Nobody home',
  refused: 'Refused',
  unsafe: 'Unsafe',
  other: 'Other',
};

const UNIT_LABELS = new Map(
  Object.entries({ SM: 'm²', LM: 'm', CM: 'm³', NO: 'each', IT: 'item', HR: 'hour' }),
);

export function formatGrade(grade: number): string {
  return `${grade} ${GRADE_LABELS[grade]}`;
}

export function formatUnit(unit: string): string {
  return UNIT_LABELS.get(unit.toUpperCase()) ?? unit;
}

export function getElementLabel(referenceData: ReferenceData, elementKey: string): string {
  return referenceData.elements.find(({ key }) => key === elementKey)?.label ?? elementKey;
}

export function getHazardLabel(referenceData: ReferenceData, category: string): string {
  return referenceData.hazardCategories.find(({ key }) => key === category)?.label ?? category;
}
