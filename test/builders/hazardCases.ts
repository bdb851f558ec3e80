import { randomUUID } from 'node:crypto';

import type { HazardCaseDetail, HazardCaseStep } from '@/api';

import { buildProperty, buildRecord, RECORDED_AT } from './surveys';

export function buildStep(fields: Partial<HazardCaseStep> = {}): HazardCaseStep {
  return { name: 'madeSafe', dueAt: null, dueDate: null, completedAt: null, ...fields };
}

/** An open, significant hazard whose targets are far in the future. */
export function buildHazardCase(fields: Partial<HazardCaseDetail> = {}): HazardCaseDetail {
  const surveyId = randomUUID();
  const summaryStep = buildStep({ name: 'summarySent', dueDate: '2999-01-16' });
  return {
    id: randomUUID(),
    surveyId,
    kind: 'significant',
    title: 'Electrical hazards',
    property: buildProperty({ address: '22 Quarry Road, Leeds' }),
    hazard: buildRecord('hazard', surveyId, { description: 'Exposed cable' }),
    hazardLocation: null,
    dampFindings: [],
    findingState: 'current',
    foundAt: RECORDED_AT,
    openedAt: RECORDED_AT,
    escalatedAt: null,
    makeSafeDueAt: null,
    tenantSummaryDueDate: '2999-01-16',
    safetyWorkDueDate: '2999-01-18',
    steps: [buildStep({ dueDate: '2999-01-18' }), summaryStep],
    nextStep: summaryStep,
    closedAt: null,
    closedByName: null,
    closingNote: null,
    surveyType: 'repairs',
    surveyStatus: 'in_progress',
    isSurveyCancelled: false,
    surveyorNames: ['Sam Surveyor'],
    photos: [],
    repairLines: [],
    ...fields,
  };
}
