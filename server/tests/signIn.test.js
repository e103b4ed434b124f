const {SignInCode} = require('../src/models');
const {rateLimits} = require('../src/services/rateLimits');
const {SECOND_MS, getPastDate} = require('../src/utils/time');
const {generateEmail} = require('./support/builders');
const {callApi} = require('./support/callApi');
const {dumpDatabase} = require('./support/dumpDatabase');
const {requestCode, runConcurrently, signIn} = require('./support/flows');
const {inbox} = require('./support/inbox');
const {buildRefusal} = require('./support/refusals');

const INVALID_CODE = buildRefusal(401, 'INVALID_CODE');

let email;

beforeEach(() => {
  email = generateEmail();
});

const postCodeRequest = () => callApi({}, 'POST /auth/code', {email});
const verifyCode = code => callApi({}, 'POST /auth/verify', {email, code});
const setCodeAge = ageMs => SignInCode.update({sentAt: getPastDate(ageMs)}, {where: {email}});
const getWrongCode = code => (code === '000000' ? '000001' : '000000');

describe('POST /auth/code', () => {
  test('mails a six-digit code from MAIL_FROM', async () => {
    await postCodeRequest();

    expect(inbox.mails).toEqual([
      {from: 'sign-in@cueline.example', to: email, code: expect.stringMatching(/^\d{6}$/)},
    ]);
  });

  test('answers known and unknown addresses alike', async () => {
    const unknownResponse = await postCodeRequest();
    await verifyCode(inbox.mails[0].code);

    const knownResponse = await postCodeRequest();

    expect([unknownResponse.status, knownResponse.status]).toEqual([204, 204]);
  });

  test('sends no second mail within 30 s', async () => {
    await postCodeRequest();
    await setCodeAge(27 * SECOND_MS);

    expect((await postCodeRequest()).status).toBe(204);
    expect(inbox.mails).toHaveLength(1);
  });

  test('sends one mail for concurrent requests', async () => {
    const responses = await runConcurrently(20, postCodeRequest);

    expect(responses.map(({status}) => status)).toEqual(Array(20).fill(204));
    expect(inbox.mails).toHaveLength(1);
  });

  test('sends a new code after 30 s', async () => {
    await postCodeRequest();
    await setCodeAge(30 * SECOND_MS);

    await postCodeRequest();

    expect((await verifyCode(inbox.mails[1].code)).status).toBe(200);
  });

  test('does not store the code in clear', async () => {
    const code = await requestCode(email);

    expect(await dumpDatabase()).not.toContain(`"${code}"`);
  });
});

describe('when SMTP refuses the mail', () => {
  beforeEach(() => {
    inbox.beforeAccept = () => Promise.reject(new Error('Mailbox unavailable'));
  });

  test('answers 502 MAIL_FAILED', async () => {
    expect(await postCodeRequest()).toMatchObject(buildRefusal(502, 'MAIL_FAILED'));
  });

  test('allows a resend at once', async () => {
    await postCodeRequest();
    inbox.beforeAccept = null;

    const code = await requestCode(email);

    expect((await verifyCode(code)).status).toBe(200);
  });

  test("does not spend the recipient's last code of the hour", async () => {
    await runConcurrently(9, () => rateLimits.codesByEmail.consumePoint(email));
    await postCodeRequest();
    inbox.beforeAccept = null;

    expect((await postCodeRequest()).status).toBe(204);
  });
});

describe('POST /auth/verify', () => {
  test('returns a token for a new user', async () => {
    const {body} = await verifyCode(await requestCode(email));

    expect(body.user).toMatchObject({email, isAnonymous: false});
    expect((await callApi(body, 'GET /me')).body).toEqual(body.user);
  });

  test('ignores case and surrounding spaces in the address', async () => {
    const {userId} = await signIn(email);

    expect(await signIn(` ${email.toUpperCase()} `)).toMatchObject({userId});
  });

  test('ignores spaces in the code', async () => {
    const code = await requestCode(email);

    expect((await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)} `)).status).toBe(200);
  });

  test('refuses a wrong code', async () => {
    const code = await requestCode(email);

    expect(await verifyCode(getWrongCode(code))).toMatchObject(INVALID_CODE);
  });

  test('refuses the code of another address', async () => {
    expect(await verifyCode(await requestCode(generateEmail()))).toMatchObject(INVALID_CODE);
  });

  test('refuses a used code', async () => {
    const code = await requestCode(email);
    await verifyCode(code);

    expect(await verifyCode(code)).toMatchObject(INVALID_CODE);
  });

  test.each([
    {ageSec: 590, expectedStatus: 200},
    {ageSec: 600, expectedStatus: 401},
  ])(
    'answers $expectedStatus to a code that is $ageSec s old',
    async ({ageSec, expectedStatus}) => {
      const code = await requestCode(email);
      await setCodeAge(ageSec * SECOND_MS);

      expect((await verifyCode(code)).status).toBe(expectedStatus);
    },
  );

  test.each([
    {attemptCount: 4, expectedStatus: 200},
    {attemptCount: 5, expectedStatus: 401},
  ])(
    'answers $expectedStatus after $attemptCount wrong attempts',
    async ({attemptCount, expectedStatus}) => {
      const code = await requestCode(email);
      await runConcurrently(attemptCount, () => verifyCode(getWrongCode(code)));

      expect((await verifyCode(code)).status).toBe(expectedStatus);
    },
  );

  test('compares only five of twenty concurrent guesses', async () => {
    const code = await requestCode(email);

    await runConcurrently(20, () => verifyCode(getWrongCode(code)));

    expect((await SignInCode.findByPk(email)).failedAttemptCount).toBe(5);
  });

  test('gives one token for twenty concurrent uses of a code', async () => {
    const code = await requestCode(email);

    const responses = await runConcurrently(20, () => verifyCode(code));

    expect(responses.map(({status}) => status).sort()).toEqual([200, ...Array(19).fill(401)]);
  });
});
