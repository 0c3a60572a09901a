import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server.ts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const requestCode = (body, clientAddress) =>
  server.client.sendRequest('POST', '/auth/code', { body, clientAddress });
const verifyCode = (email, code) =>
  server.client.sendRequest('POST', '/auth/verify', { body: { email, code } });
const getAccount = (token) => server.client.sendRequest('GET', '/account', { token });
const getWrongCode = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const runInParallel = (count, task) =>
  Promise.all(Array.from({ length: count }, (_, index) => task(index)));

async function receiveCode(email) {
  await requestCode({ email });
  return server.environment.mailServer.getSignInCode(email);
}

test('creates a driver whose nickname is unrelated to the address', async () => {
  const { user } = await server.signIn('first@example.com');
  expect(user).toMatchObject({ role: 'driver', hasChosenNickname: false });
  expect(user.nickname).toMatch(/^driver_\d+$/);
});

test('ignores case and spaces in the address, and spaces in the code', async () => {
  const { user } = await server.signIn('name@example.com');
  await requestCode({ email: ' Name@Example.COM ' });
  const code = server.environment.mailServer.getSignInCode('name@example.com');
  const { body } = await verifyCode('NAME@example.com ', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);
  expect(body.user.id).toBe(user.id);
});

test('treats a Turkish capital İ in the address as i', async () => {
  await requestCode({ email: 'İsmail@example.com' });
  expect(server.environment.mailServer.emails.at(-1).recipient).toBe('ismail@example.com');
});

test.each([
  ['en', 'sign-in code'],
  ['ru', 'Код для входа'],
  ['tr', 'giriş kodunuz'],
  ['fr', 'code de connexion'],
])('writes the email in %s', async (language, expectedSubject) => {
  await requestCode({ email: `${language}@example.com`, language });
  expect(server.environment.mailServer.emails.at(-1).subject).toContain(expectedSubject);
});

test.each(['', 'name', 'a@example.com,b@example.com', 'a@example.com\nBcc: b@example.com'])(
  'refuses the address %j',
  async (email) => {
    expect((await requestCode({ email })).body.code).toBe('VALIDATION_FAILED');
  },
);

test('stores neither the code nor the address', async () => {
  const code = await receiveCode('hashed@example.com');
  const values = (await server.dataSource.query('SELECT * FROM sign_in_codes')).flatMap(
    Object.values,
  );
  expect(values).not.toContain(code);
  expect(values).not.toContain('hashed@example.com');
});

test('accepts a code once, also under parallel requests', async () => {
  const code = await receiveCode('once@example.com');
  const responses = await runInParallel(5, () => verifyCode('once@example.com', code));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
});

test.each([
  [4, 200],
  [5, 400],
  [20, 400],
])(
  'after %i parallel wrong attempts, the right code gets %i',
  async (attemptCount, expectedStatus) => {
    const email = `attempts${attemptCount}@example.com`;
    const code = await receiveCode(email);
    await runInParallel(attemptCount, () => verifyCode(email, getWrongCode(code)));
    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  },
);

test('a code lasts 10 minutes', async () => {
  const earlyCode = await receiveCode('early@example.com');
  const lateCode = await receiveCode('late@example.com');
  server.clock.advanceSeconds(540);
  expect((await verifyCode('early@example.com', earlyCode)).status).toBe(200);
  server.clock.advanceSeconds(61);
  expect((await verifyCode('late@example.com', lateCode)).body.code).toBe('CODE_INVALID');
});

test('answers alike whether or not the account exists', async () => {
  await server.signIn('known@example.com');
  const getAnswers = async (email) => {
    const request = await requestCode({ email });
    const code = server.environment.mailServer.getSignInCode(email);
    const refusal = await verifyCode(email, getWrongCode(code));
    return [request.status, request.body, refusal.status, refusal.body];
  };
  expect(await getAnswers('known@example.com')).toEqual(await getAnswers('unknown@example.com'));
});

test('limits the codes for one email address, whichever client asks', async () => {
  const responses = await runInParallel(7, (index) =>
    requestCode({ email: 'flood@example.com' }, `192.0.2.${index}`),
  );
  expect(responses.filter(({ status }) => status === 204)).toHaveLength(5);
  expect(responses.find(({ status }) => status === 429).body.retryAfterS).toBeGreaterThan(0);
});

test('limits the requests of one IP address', async () => {
  await runInParallel(120, () => requestCode({}, '198.51.100.1'));
  expect((await requestCode({ email: 'ip@example.com' }, '198.51.100.1')).status).toBe(429);
  expect((await requestCode({ email: 'ip@example.com' }, '198.51.100.2')).status).toBe(204);
});

test('a token expires after 30 days, and a renewed one lasts longer', async () => {
  const { token } = await server.signIn('renewal@example.com');
  server.clock.advanceSeconds(29 * 86_400);
  const renewal = await server.client.fetchBody('POST', '/auth/refresh', { token });
  server.clock.advanceSeconds(2 * 86_400);
  expect((await getAccount(token)).body.code).toBe('UNAUTHORIZED');
  expect((await getAccount(renewal.token)).status).toBe(200);
});

test('refuses a missing, malformed or unsigned token', async () => {
  const { token } = await server.signIn('unsigned@example.com');
  const header = Buffer.from('{"alg":"none"}').toString('base64url');
  for (const badToken of [undefined, 'token', `${header}.${token.split('.')[1]}.`]) {
    expect((await getAccount(badToken)).status).toBe(401);
  }
});

test.each([
  'POST /auth/refresh',
  'DELETE /account',
  'POST /sync',
  'POST /flags',
  'GET /chat/channels',
])('%s needs a token', async (request) => {
  expect((await server.client.sendRequest(...request.split(' '))).status).toBe(401);
});

test('without SMTP, a code request fails without counting toward the limit, and tokens keep working', async () => {
  const { token } = await server.signIn('outage@example.com');
  await server.environment.mailServer.stop();
  for (let attemptIndex = 0; attemptIndex < 7; attemptIndex++) {
    expect(await requestCode({ email: 'outage@example.com' })).toMatchObject({
      status: 503,
      body: { code: 'SERVICE_UNAVAILABLE' },
    });
  }
  expect((await getAccount(token)).status).toBe(200);
});
