import { randomUUID } from 'node:crypto';

import type { PullResponse, RateItemPage, RateItemSummary, SurveyDetail, UserProfile } from '@/api';
import type { RecordEntity, SurveyRecord } from '@/domain/surveyRecords';
import { applyOps, type SyncOp } from '@/domain/syncOps';

import {
  buildRateItem,
  buildRecord,
  buildSurvey,
  RECORDED_AT,
  REFERENCE_DATA,
} from '../builders/surveys';

const PULL_PAGE_SIZE = 100;

/** One surveyor's data on the fake server. Tests change it as an administrator would. */
export class FakeDatabase {
  readonly appliedStatusOpIds = new Set<string>();
  readonly rateSets = new Map<string, RateItemPage>();

  private readonly surveys = new Map<string, SurveyDetail>();
  private readonly changeSequences = new Map<string, number>();
  private changeCounter = 0;
  private activeRateSetId: string | null = null;

  constructor(readonly user: UserProfile) {}

  getSurvey(surveyId: string): SurveyDetail {
    return this.surveys.get(surveyId)!;
  }

  addSurvey(fields: Partial<SurveyDetail> = {}): SurveyDetail {
    const survey = buildSurvey({ surveyorId: this.user.id, ...fields });
    this.updateSurvey(survey.id, survey);
    return survey;
  }

  updateSurvey(surveyId: string, changes: Partial<SurveyDetail>): void {
    this.surveys.set(surveyId, { ...this.getSurvey(surveyId), ...changes });
    this.markSurveyChanged(surveyId);
  }

  markSurveyChanged(surveyId: string): void {
    // Deleting first keeps the map in sequence order.
    this.changeSequences.delete(surveyId);
    this.changeSequences.set(surveyId, ++this.changeCounter);
  }

  changeStatus(
    surveyId: string,
    status: SurveyDetail['status'],
    returnComment: string | null = null,
  ): void {
    const version = this.getSurvey(surveyId).version + 1;
    this.updateSurvey(surveyId, { status, version, returnComment });
  }

  addRecord<Entity extends RecordEntity>(
    surveyId: string,
    entity: Entity,
    fields: Partial<SurveyRecord<Entity>> = {},
  ): SurveyRecord<Entity> {
    const payload = buildRecord(entity, surveyId, { surveyorId: this.user.id, ...fields });
    this.updateSurvey(
      surveyId,
      applyOps(this.getSurvey(surveyId), [{ entity, payload } as SyncOp]),
    );
    return payload;
  }

  activateRateSet(
    itemFields: Partial<RateItemSummary>[] = [{}],
    name = 'Test rates',
  ): RateItemPage {
    const items = itemFields.map((fields) => buildRateItem(fields));
    const rateSet = {
      id: randomUUID(),
      name,
      active: true,
      itemCount: items.length,
      importedAt: RECORDED_AT,
      activatedAt: RECORDED_AT,
    };
    const page = { rateSet, items, totalCount: items.length };
    this.rateSets.set(rateSet.id, page);
    this.activeRateSetId = rateSet.id;
    return page;
  }

  findRateItem(rateItemId: string): RateItemSummary | undefined {
    return [...this.rateSets.values()]
      .flatMap(({ items }) => items)
      .find(({ id }) => id === rateItemId);
  }

  pullChanges(since: number): PullResponse {
    const visibleEntries = [...this.changeSequences].filter(([surveyId]) => {
      const { surveyorId, cancelledAt } = this.getSurvey(surveyId);
      return surveyorId === this.user.id && cancelledAt === null;
    });
    const changedEntries = visibleEntries.filter(([, sequence]) => sequence > since);
    const page = changedEntries.slice(0, PULL_PAGE_SIZE);
    const hasMore = changedEntries.length > PULL_PAGE_SIZE;
    return {
      surveys: page.map(([surveyId]) => this.getSurvey(surveyId)),
      visibleSurveyIds: visibleEntries.map(([surveyId]) => surveyId),
      activeRateSetId: this.activeRateSetId,
      referenceData: REFERENCE_DATA,
      user: this.user,
      cursor: hasMore ? page.at(-1)![1] : this.changeCounter,
      hasMore,
    };
  }
}
