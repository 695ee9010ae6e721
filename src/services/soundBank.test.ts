import { settled } from '../../test/unit/promises';
import { soundBank } from './soundBank';

jest.useFakeTimers();

function openBank() {
  const players: { name: string; play: jest.Mock; release: jest.Mock }[] = [];
  const bank = soundBank(
    {
      async load(name) {
        if (name === 'ring') {
          throw new Error('Cannot load');
        }
        return players[
          players.push({ name, play: jest.fn(), release: jest.fn() }) - 1
        ];
      },
    },
    ['note_c4'],
  );
  bank.open();
  const counts = (call: 'play' | 'release') =>
    settled().then(() => players.map(player => player[call].mock.calls.length));
  return { bank, counts };
}

test('a repeated note takes turns on two players', async () => {
  const { bank, counts } = openBank();
  [1, 2, 3, 4].forEach(() => bank.play('note_c4'));
  expect(await counts('play')).toEqual([2, 2]);
});

test('a new voice replaces the last, even one that is still loading', async () => {
  const { bank, counts } = openBank();
  bank.say('number_1');
  bank.say('number_2');
  expect(await counts('play')).toEqual([0, 0, 0, 1]);
  expect(await counts('release')).toEqual([0, 0, 1, 0]);
});

test('closing releases every player, and nothing asked for before or after is heard', async () => {
  const { bank, counts } = openBank();
  bank.say('ring');
  bank.say('number_1');
  bank.play('note_c4');
  bank.close();
  bank.say('number_2');
  bank.play('note_c4');
  expect(await counts('play')).toEqual([0, 0, 0]);
  expect(await counts('release')).toEqual([1, 1, 1]);
});
