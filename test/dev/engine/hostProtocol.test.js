import {createMessageParser, encodeMessage} from '../../../dev/engine/hostProtocol';

function parseChunks(chunks) {
  const messages = [];
  chunks.forEach(createMessageParser((fields, payload) => messages.push([fields, `${payload}`])));
  return messages;
}

test('a field keeps separators and non-ASCII text', () => {
  const fields = {streamId: '#!::r=live/é,m=a&b +%\n'};

  expect(parseChunks([encodeMessage(fields)])).toEqual([[fields, '']]);
});

test('an undefined field is left out', () => {
  expect(parseChunks([encodeMessage({passphrase: undefined})])).toStrictEqual([[{}, '']]);
});

test('messages with payloads are read when they arrive one byte at a time', () => {
  const bytes = Buffer.concat([
    encodeMessage({name: 'video'}, Buffer.from('a\nb')),
    encodeMessage({name: 'audio'}, Buffer.from('c')),
  ]);

  expect(parseChunks([...bytes].map(byte => Buffer.of(byte)))).toEqual([
    [{name: 'video'}, 'a\nb'],
    [{name: 'audio'}, 'c'],
  ]);
});
