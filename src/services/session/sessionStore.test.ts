import { setImmediate as flushPromises } from 'node:timers/promises';

import { listUsers } from '@/api';
import { buildSession, createSignedInStore, getActiveSession } from '@test/builders/sessions';
import { createFakeDependencies } from '@test/fakes/fakeDependencies';
import { createStubApi, ErrorReply, NETWORK_ERROR } from '@test/fakes/stubApi';

import { createSessionStore } from './sessionStore';

const SESSION = buildSession();
const COOKIE_SESSION = { ...SESSION, token: null };
const CREDENTIALS = { email: SESSION.user.email, code: '482913' };
const DEACTIVATED = new ErrorReply(401, { code: 'deactivated', message: 'Deactivated.' });

function setUpSignedOut(responses = {}) {
  const api = createStubApi(responses);
  const dependencies = createFakeDependencies(api.adapter);
  return { api, dependencies, store: createSessionStore(dependencies) };
}

async function setUpSignedIn(responses = {}, session = SESSION) {
  const api = createStubApi(responses);
  const dependencies = createFakeDependencies(api.adapter);
  const store = await createSignedInStore(dependencies, session);
  return { api, dependencies, store, connection: getActiveSession(store).connection };
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

describe('signIn', () => {
  it('stores a session that the next launch restores', async () => {
    const { dependencies, store } = setUpSignedOut({ 'POST /auth/verify': SESSION });
    await store.signIn(CREDENTIALS);

    const nextStore = createSessionStore(dependencies);
    await nextStore.restoreSession();

    expect(getActiveSession(nextStore).user).toEqual(SESSION.user);
  });

  it("requests the storage's transport", async () => {
    const { api, dependencies, store } = setUpSignedOut({ 'POST /auth/verify': COOKIE_SESSION });
    dependencies.sessionStorage.transport = 'cookie';

    await store.signIn(CREDENTIALS);

    expect(api.getRequests('POST /auth/verify')[0].body.sessionTransport).toBe('cookie');
  });
});

describe('restoreSession', () => {
  it('keeps the stored session after a read error', async () => {
    const { dependencies, store } = setUpSignedOut();
    await dependencies.sessionStorage.writeSession(JSON.stringify(SESSION));
    dependencies.sessionStorage.readSession.mockRejectedValueOnce(new Error('Keychain is locked'));

    await store.restoreSession();

    expect(store.getState().status).toBe('storageUnreadable');
    expect(await dependencies.sessionStorage.readSession()).not.toBeNull();
  });

  it('opens one connection for two concurrent calls', async () => {
    const { dependencies, store } = setUpSignedOut();
    await dependencies.sessionStorage.writeSession(JSON.stringify(SESSION));

    await Promise.all([store.restoreSession(), store.restoreSession()]);

    expect(dependencies.sockets).toHaveLength(1);
  });
});

describe('a request', () => {
  it('carries the token', async () => {
    const { api, connection } = await setUpSignedIn({ 'GET /users': { items: [], totalCount: 0 } });

    await listUsers({ client: connection.client });

    expect(api.getRequests('GET /users')[0].authorization).toBe(`Bearer ${SESSION.token}`);
  });

  it('expires the session on a 401', async () => {
    const { dependencies, store, connection } = await setUpSignedIn({ 'GET /users': DEACTIVATED });

    await expect(listUsers({ client: connection.client })).rejects.toThrow();

    expect(store.getState()).toEqual({ status: 'expired', reason: 'Deactivated.' });
    expect(await dependencies.sessionStorage.readSession()).toBeNull();
  });

  it.each([
    ['a network error', NETWORK_ERROR],
    ["a captive portal's 401", new ErrorReply(401, '<html>Sign in to Wi-Fi</html>')],
  ])('keeps the session on %s', async (_description, reply) => {
    const { store, connection } = await setUpSignedIn({ 'GET /users': reply });

    await expect(listUsers({ client: connection.client })).rejects.toThrow();

    expect(store.getState().status).toBe('active');
  });

  it("of an ended session cannot expire the next user's", async () => {
    const nextSession = buildSession();
    const { dependencies, store, connection } = await setUpSignedIn({
      'GET /users': DEACTIVATED,
      'POST /auth/verify': nextSession,
    });
    await connection.signOut();
    await store.signIn(CREDENTIALS);

    await expect(listUsers({ client: connection.client })).rejects.toThrow();

    expect(getActiveSession(store).user).toEqual(nextSession.user);
    expect(await dependencies.sessionStorage.readSession()).toContain(nextSession.token);
  });
});

describe('a profile update', () => {
  const demotedUser = { ...SESSION.user, role: 'surveyor' };

  it('follows a live update about users', async () => {
    const { dependencies, store } = await setUpSignedIn({
      'GET /auth/session': { ...SESSION, user: demotedUser },
    });

    dependencies.sendLiveUpdate('users');
    await flushPromises();

    expect(getActiveSession(store).user.role).toBe('surveyor');
  });

  it('follows a request that the role forbids', async () => {
    const { store, connection } = await setUpSignedIn({
      'GET /users': new ErrorReply(403, { code: 'forbidden', message: 'Forbidden.' }),
      'GET /auth/session': { ...SESSION, user: demotedUser },
    });

    await expect(listUsers({ client: connection.client })).rejects.toThrow();
    await flushPromises();

    expect(getActiveSession(store).user.role).toBe('surveyor');
  });

  it('is stored for the next launch', async () => {
    const { dependencies, connection } = await setUpSignedIn();

    connection.updateUser(demotedUser);

    expect(JSON.parse(await dependencies.sessionStorage.readSession()).user).toEqual(demotedUser);
  });

  it('is ignored after sign-out', async () => {
    const { dependencies, store, connection } = await setUpSignedIn();
    await connection.signOut();

    connection.updateUser(demotedUser);

    expect(store.getState().status).toBe('signedOut');
    expect(await dependencies.sessionStorage.readSession()).toBeNull();
  });

  it('replaces the connection when the cookie now belongs to another user', async () => {
    const { user, organisation } = buildSession();
    const { dependencies, store, connection } = await setUpSignedIn(
      { 'GET /auth/session': { user, organisation } },
      COOKIE_SESSION,
    );

    dependencies.sendLiveUpdate('connected');
    await flushPromises();

    expect(connection.hasEnded()).toBe(true);
    expect(getActiveSession(store).user).toEqual(user);
  });
});

describe('signOut', () => {
  it('revokes the token', async () => {
    const { api, connection } = await setUpSignedIn({ 'DELETE /auth/session': null });

    await connection.signOut();
    await flushPromises();

    expect(api.getRequests('DELETE /auth/session')).toHaveLength(1);
  });

  it('closes the socket', async () => {
    const { dependencies, connection } = await setUpSignedIn();

    await connection.signOut();

    expect(dependencies.sockets[0].close).toHaveBeenCalled();
  });

  it('ends a token session without waiting for the server', async () => {
    const { store, connection } = await setUpSignedIn({
      'DELETE /auth/session': () => new Promise(() => {}),
    });

    await connection.signOut();

    expect(store.getState().status).toBe('signedOut');
  });

  it('is not reported as an expiry when a concurrent request gets a 401', async () => {
    const { store, connection } = await setUpSignedIn(
      { 'DELETE /auth/session': () => new Promise(() => {}), 'GET /users': DEACTIVATED },
      COOKIE_SESSION,
    );
    void connection.signOut();

    await expect(listUsers({ client: connection.client })).rejects.toThrow();

    expect(store.getState().status).toBe('signedOut');
  });

  it('keeps a cookie session that the server has not ended', async () => {
    const { store, connection } = await setUpSignedIn(
      { 'DELETE /auth/session': NETWORK_ERROR },
      COOKIE_SESSION,
    );

    await expect(connection.signOut()).rejects.toThrow();

    expect(store.getState().status).toBe('active');
  });
});
