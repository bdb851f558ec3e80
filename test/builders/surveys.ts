import { randomUUID } from 'node:crypto';

import type {
  PropertySummary,
  RateItemSummary,
  ReferenceData,
  SurveyDetail,
  UserProfile,
} from '@/api';
import {
  getElementFindingId,
  type RecordEntity,
  type RecordFields,
  type SurveyRecord,
} from '@/domain/surveyRecords';

export const RECORDED_AT = '2026-11-02T09:30:00.000Z';

const ORG_ID = randomUUID();

export const SURVEYOR: UserProfile = {
  id: randomUUID(),
  orgId: ORG_ID,
  email: 'sam@example.org',
  displayName: 'Sam Surveyor',
  role: 'surveyor',
  active: true,
  createdAt: RECORDED_AT,
  lastSyncedAt: null,
};

export const REFERENCE_DATA: ReferenceData = {
  elements: [
    { key: 'roof_covering', label: 'Roof covering', section: 'Roof' },
    { key: 'chimney', label: 'Chimney', section: 'Roof' },
    { key: 'kitchen', label: 'Kitchen', section: 'Inside' },
    { key: 'smoke_alarms', label: 'Smoke alarms', section: 'Electrics' },
  ].map((element) => ({
    ...element,
    planningLifeYears: 30,
    suggestedLifeByGrade: { 1: 24, 2: 15, 3: 5, 4: 0 },
  })),
  hazardCategories: [
    { key: 'fire_and_explosions', label: 'Fire and explosions', group: 'Accidents' },
    { key: 'electrical_hazards', label: 'Electrical hazards', group: 'Accidents' },
    { key: 'damp_and_mould_growth', label: 'Damp and mould growth', group: 'Physiological' },
  ],
};

export const RECORD_FIELDS: { [Entity in RecordEntity]: RecordFields<Entity> } = {
  element_finding: {
    element: 'kitchen',
    grade: 2,
    notPresent: false,
    remainingLifeYears: null,
    renewalYear: null,
    notes: '',
  },
  damp_finding: {
    room: 'Bedroom 2',
    severity: 'minor',
    areaM2: null,
    cause: 'condensation',
    humidityPct: null,
    notes: '',
  },
  hazard: {
    parentType: 'survey',
    parentId: null,
    category: 'electrical_hazards',
    likelihood: 'medium',
    urgency: 'significant',
    description: 'Exposed cable',
  },
  repair_line: {
    parentType: null,
    parentId: null,
    rateItemId: randomUUID(),
    code: 'D41010',
    description: 'WALL:PATCH PLASTER SKIM COAT',
    unit: 'SM',
    unitRatePence: 1250,
    quantity: '1',
    lineTotalPence: 1250,
    location: '',
    priority: 'routine',
    notes: '',
  },
  photo: {
    parentType: 'survey',
    parentId: null,
    caption: '',
    takenAt: RECORDED_AT,
    lat: null,
    lng: null,
    captureSource: 'camera',
    remoteKey: null,
  },
  no_access_visit: { reason: 'nobody_home', notes: '' },
};

export function buildProperty(fields: Partial<PropertySummary> = {}): PropertySummary {
  return {
    id: randomUUID(),
    orgId: ORG_ID,
    reference: 'P-10482',
    address: '14 Alder Close, Leeds',
    postcode: 'LS7 3PD',
    propertyType: 'house',
    buildYear: 1964,
    bedrooms: 3,
    accessNotes: '',
    lastStockSurveyAt: null,
    updatedAt: RECORDED_AT,
    deleted: false,
    ...fields,
  };
}

export function buildSurvey(fields: Partial<SurveyDetail> = {}): SurveyDetail {
  const { property = buildProperty(), type = 'stock_condition' } = fields;
  const hasElements = type === 'stock_condition';
  return {
    id: randomUUID(),
    orgId: ORG_ID,
    property,
    propertyId: property.id,
    surveyorId: SURVEYOR.id,
    type,
    status: 'assigned',
    version: 1,
    dueDate: null,
    instructions: '',
    returnComment: null,
    rateSetId: null,
    repairTotalPence: 0,
    noAccessCount: 0,
    createdAt: RECORDED_AT,
    startedAt: null,
    completedAt: null,
    approvedAt: null,
    cancelledAt: null,
    updatedAt: RECORDED_AT,
    elementKeys: hasElements ? REFERENCE_DATA.elements.map(({ key }) => key) : [],
    requiredElementKeys: hasElements ? ['roof_covering', 'kitchen'] : [],
    previousGrades: [],
    elementFindings: [],
    dampFindings: [],
    hazards: [],
    repairLines: [],
    photos: [],
    noAccessVisits: [],
    ...fields,
  };
}

export function buildRecord<Entity extends RecordEntity>(
  entity: Entity,
  surveyId: string,
  fields: Partial<SurveyRecord<Entity>> = {},
): SurveyRecord<Entity> {
  const recordFields = { ...RECORD_FIELDS[entity], ...fields };
  return {
    id:
      'element' in recordFields
        ? getElementFindingId(surveyId, String(recordFields.element))
        : randomUUID(),
    surveyId,
    surveyorId: SURVEYOR.id,
    updatedById: SURVEYOR.id,
    recordedAt: RECORDED_AT,
    updatedAt: RECORDED_AT,
    deleted: false,
    ...recordFields,
  } as SurveyRecord<Entity>;
}

export function buildRateItem(fields: Partial<RateItemSummary> = {}): RateItemSummary {
  const { code, description, unit, unitRatePence } = RECORD_FIELDS.repair_line;
  return { id: randomUUID(), code, description, unit, ratePence: unitRatePence, ...fields };
}
