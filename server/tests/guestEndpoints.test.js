const {buildProfile} = require('./support/builders');
const {hostSession, joinSession} = require('./support/flows');

const LISTENER = {callMode: 'listener', host: '0.0.0.0'};

test.each([
  {
    rule: 'replaces each {slot} in both stream IDs',
    endpoints: {outbound: {streamId: 'in/{slot}/{slot}'}, inbound: {streamId: 'out/{slot}'}},
    expected: {
      outbound: {port: 9000, streamId: 'in/2/2'},
      inbound: {port: 9000, streamId: 'out/2'},
    },
  },
  {
    rule: 'counts ports up without a stream ID',
    endpoints: {outbound: {port: 9000, streamId: ''}, inbound: {port: 9100}},
    expected: {outbound: {port: 9001, streamId: null}, inbound: {port: 9101}},
  },
  {
    rule: 'shares a return with a fixed stream ID',
    endpoints: {inbound: {port: 9100, streamId: 'programme'}},
    expected: {inbound: {port: 9100, streamId: 'programme'}},
  },
  {
    rule: 'leaves listeners as they are',
    endpoints: {outbound: LISTENER, inbound: {...LISTENER, port: 9001, streamId: '{slot}'}},
    expected: {outbound: {port: 9000}, inbound: {port: 9001, streamId: '{slot}'}},
  },
])("the second guest's profile $rule", async ({endpoints, expected}) => {
  const host = await hostSession({profile: buildProfile(endpoints)});
  await joinSession(host);

  expect((await joinSession(host)).profile).toMatchObject(expected);
});

test.each([
  ['{slot} in the stream ID', 16, null, {outbound: {streamId: 'in/{slot}'}}],
  ['a fixed stream ID', 1, 'FIXED_STREAM_ID', {outbound: {streamId: 'in'}}],
  ['a listener with a fixed stream ID', 16, null, {outbound: {...LISTENER, streamId: 'in'}}],
  ['outbound port 65533', 3, 'PORT_RANGE', {outbound: {port: 65533}}],
  ['return port 65535', 1, 'PORT_RANGE', {inbound: {port: 65535}}],
  ['a return four ports above', 4, 'ENDPOINT_COLLISION', {inbound: {port: 9004}}],
  ['a return two ports below', 2, 'ENDPOINT_COLLISION', {inbound: {port: 8998}}],
  [
    'a shared return in the port range',
    3,
    'ENDPOINT_COLLISION',
    {inbound: {port: 9003, streamId: 'out'}},
  ],
  [
    'a return on the same host in capitals',
    1,
    'ENDPOINT_COLLISION',
    {inbound: {host: 'STUDIO.example', port: 9001}},
  ],
  ['a return on another host', 16, null, {inbound: {host: 'return.example', port: 9001}}],
])(
  'with %s, maxGuestCount is %i',
  async (description, maxGuestCount, guestLimitReason, endpoints) => {
    const {session} = await hostSession({profile: buildProfile(endpoints)});

    expect(session).toMatchObject({maxGuestCount, guestLimitReason});
  },
);
