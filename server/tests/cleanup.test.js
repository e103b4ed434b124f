const {deleteOldData} = require('../src/jobs/deleteOldData');
const {RateLimit, SignInCode, User} = require('../src/models');
const {DAY_MS, MINUTE_MS, getPastDate} = require('../src/utils/time');
const {generateEmail} = require('./support/builders');
const {dumpDatabase} = require('./support/dumpDatabase');
const {
  connectHostAndGuest,
  createAccount,
  createGuest,
  expireSession,
  hostSession,
  joinSession,
  requestCode,
  sendCommand,
} = require('./support/flows');

function setAccountAge({userId}, ageDays) {
  return User.update({createdAt: getPastDate(ageDays * DAY_MS)}, {where: {id: userId}});
}

async function isAccountKept({userId}) {
  await deleteOldData();
  return (await User.findByPk(userId)) !== null;
}

test.each([
  {ageMinutes: 9, rowCount: 1},
  {ageMinutes: 10, rowCount: 0},
])('leaves $rowCount sign-in code after $ageMinutes minutes', async ({ageMinutes, rowCount}) => {
  const where = {email: generateEmail()};
  await requestCode(where.email);
  await SignInCode.update({sentAt: getPastDate(ageMinutes * MINUTE_MS)}, {where});

  await deleteOldData();

  expect(await SignInCode.count({where})).toBe(rowCount);
});

test.each([
  {ageDays: 6, isKept: true},
  {ageDays: 7, isKept: false},
])(
  'keeps the rows of a session $ageDays days after its expiry: $isKept',
  async ({ageDays, isKept}) => {
    const {host, guest} = await connectHostAndGuest();
    await sendCommand(host, guest);
    await expireSession(host, ageDays * DAY_MS);

    await deleteOldData();

    expect((await dumpDatabase()).includes(host.sessionId)).toBe(isKept);
  },
);

test.each([
  {ageDays: 6, isKept: true},
  {ageDays: 7, isKept: false},
])('keeps a guest without a session after $ageDays days: $isKept', async ({ageDays, isKept}) => {
  const guest = await createGuest();
  await setAccountAge(guest, ageDays);

  expect(await isAccountKept(guest)).toBe(isKept);
});

test('keeps an old guest who is in a session', async () => {
  const guest = await joinSession(await hostSession());
  await setAccountAge(guest, 100);

  expect(await isAccountKept(guest)).toBe(true);
});

test('keeps an old account with an e-mail address', async () => {
  const account = await createAccount();
  await setAccountAge(account, 100);

  expect(await isAccountKept(account)).toBe(true);
});

test('deletes expired rate-limit counters', async () => {
  await createGuest();
  await RateLimit.update({expire: Date.now()}, {where: {}});

  await deleteOldData();

  expect(await RateLimit.count()).toBe(0);
});
