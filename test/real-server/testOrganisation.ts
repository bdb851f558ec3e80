import { randomUUID } from 'node:crypto';

import * as api from '@/api';
import type { Client } from '@/api/client';
import { createApiClient } from '@/core/transport/apiClient';

import { listMail, signInByEmail } from './devInbox';

export interface TestSession {
  token: string;
  user: api.UserProfile;
}

/** A new organisation on the real server, which a test changes as its administrator. */
export class TestOrganisation {
  readonly client: Client;

  private constructor(
    readonly serverUrl: string,
    readonly admin: TestSession,
    readonly surveyor: TestSession,
  ) {
    this.client = this.createClient(admin.token);
  }

  static async create(serverUrl: string): Promise<TestOrganisation> {
    const response = await fetch(`${serverUrl}/dev/organisations`, { method: 'POST' });
    const { admin, surveyor } = await response.json();
    return new TestOrganisation(serverUrl, admin, surveyor);
  }

  createClient(token: string | null): Client {
    return createApiClient({ apiUrl: this.serverUrl, token });
  }

  listMail(recipient: string) {
    return listMail(this.serverUrl, recipient);
  }

  signIn(email: string): Promise<TestSession> {
    return signInByEmail(this.serverUrl, email);
  }

  async inviteSurveyor(displayName = 'Robin Surveyor') {
    const body = { email: `${randomUUID()}@example.org`, displayName, role: 'surveyor' } as const;
    return (await api.inviteUser({ client: this.client, body })).data;
  }

  async deactivateUser(id: string) {
    await api.updateUser({ client: this.client, path: { id }, body: { active: false } });
  }

  async createProperty(fields: Partial<api.PropertyCreate> = {}) {
    const body: api.PropertyCreate = {
      reference: `P-${randomUUID().slice(0, 8)}`,
      address: '14 Alder Close, Leeds',
      postcode: 'LS7 3PD',
      propertyType: 'house',
      ...fields,
    };
    return (await api.createProperty({ client: this.client, body })).data;
  }

  async createSurvey(fields: Partial<api.NewSurvey> = {}) {
    const body: api.NewSurvey = {
      type: 'stock_condition',
      surveyorId: this.surveyor.user.id,
      propertyId: fields.propertyId ?? (await this.createProperty()).id,
      ...fields,
    };
    return (await api.createSurvey({ client: this.client, body })).data;
  }

  async getSurvey(id: string) {
    return (await api.getSurvey({ client: this.client, path: { id } })).data;
  }

  async reassignSurvey(id: string, surveyorId: string) {
    await api.updateSurvey({ client: this.client, path: { id }, body: { surveyorId } });
  }

  async cancelSurvey(id: string) {
    await api.cancelSurvey({ client: this.client, path: { id }, body: { reason: 'Not needed' } });
  }

  async reinstateSurvey(id: string) {
    await api.reinstateSurvey({ client: this.client, path: { id } });
  }

  async returnSurvey(id: string, comment = 'Recheck roof') {
    const { version } = await this.getSurvey(id);
    await api.returnSurvey({ client: this.client, path: { id }, body: { version, comment } });
  }

  async approveSurvey(id: string) {
    const { version } = await this.getSurvey(id);
    await api.approveSurvey({ client: this.client, path: { id }, body: { version } });
  }

  /** Activates a set whose one item, D41010, costs `rate` pounds a square metre. */
  async activateRateSet(rate = '12.50') {
    const { client } = this;
    const csv = `code,description,unit,rate\nD41010,WALL:PATCH PLASTER SKIM COAT,SM,${rate}\n`;
    const body = { name: `Rates at £${rate}`, file: new File([csv], 'rates.csv') };
    const path = { id: (await api.importRateSet({ client, body })).data.rateSet!.id };
    await api.activateRateSet({ client, path });
    return (await api.listRateItems({ client, path })).data;
  }
}
