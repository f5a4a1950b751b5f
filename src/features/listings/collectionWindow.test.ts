import { createClock } from '@testing/factories';
import { MINUTE_MS } from '@utils/time';
import {
  convertTimeOfDay,
  findWindowError,
  isEndOfDay,
  resolveWindow,
} from './collectionWindow';

const clock = createClock();

function createTime(timeOfDay) {
  return new Date(`2027-01-10T${timeOfDay}Z`);
}

describe('resolveWindow', () => {
  it.each([
    ['12:00:40', 60, '13:00'],
    ['12:00:40', 240, '16:00'],
    ['12:00:00', 15, '12:16'],
    ['23:30:00', 60, '23:58'],
  ])('at %s ends %i minutes later at %s', (now, minutes, expectedEnd) => {
    const choice = {
      startMs: null,
      endMs: null,
      durationMs: minutes * MINUTE_MS,
    };

    expect(resolveWindow(choice, createTime(now), clock).end).toEqual(
      createTime(expectedEnd),
    );
  });

  it('moves a start that has passed to now, with the same duration', () => {
    const choice = {
      startMs: createTime('19:00').getTime(),
      endMs: null,
      durationMs: 45 * MINUTE_MS,
    };

    expect(resolveWindow(choice, createTime('20:00'), clock)).toEqual({
      start: createTime('20:00'),
      end: createTime('20:45'),
      startsNow: true,
    });
  });
});

describe('findWindowError', () => {
  it.each([
    ['20:00', '20:15', undefined],
    ['19:58', '23:58', undefined],
    [
      '23:30',
      '00:15',
      'Collection must end after it starts, and by 23:58 today.',
    ],
    ['23:00', '23:59', 'Collection must end by 23:58 today.'],
    ['20:00', '20:14', 'Give customers at least 15 minutes to collect.'],
    ['12:00', '16:01', 'Collection can last 4 hours at most.'],
  ])('for %s to %s returns %s', (start, end, expectedMessage) => {
    const window = { start: createTime(start), end: createTime(end) };

    expect(findWindowError(window, clock)).toBe(expectedMessage);
  });
});

it.each([
  ['23:43:00', false],
  ['23:43:01', true],
])('isEndOfDay at %s is %s', (now, expected) => {
  expect(isEndOfDay(createTime(now), clock)).toBe(expected);
});

it.each([
  ['2027-06-08T23:00Z', '21:00', '2027-06-09T20:00Z'],
  ['2027-03-28T00:00Z', '00:30', '2027-03-28T00:30Z'],
  ['2027-03-28T00:00Z', '01:30', '2027-03-28T01:30Z'],
  ['2027-03-28T00:00Z', '02:30', '2027-03-28T01:30Z'],
  ['2027-10-30T23:00Z', '21:00', '2027-10-31T21:00Z'],
])(
  'convertTimeOfDay on the day from %s maps %s to %s',
  (dayStart, timeOfDay, expected) => {
    expect(convertTimeOfDay(timeOfDay, createClock({ dayStart }))).toBe(
      Date.parse(expected),
    );
  },
);
