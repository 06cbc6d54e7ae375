import { dateSectionFinder } from '@/core/dateSections';
import type { Weekday } from '@/core/device';

const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6] as const;

/** Times without an offset are local, in the zone that jest.config.js sets. */
function expectSections(now: string, firstWeekday: Weekday, expected: Record<string, string>) {
  const sectionOf = dateSectionFinder(Date.parse(now), firstWeekday);
  const actual = Object.keys(expected).map((time) => [time, sectionOf(Date.parse(time))]);
  expect(Object.fromEntries(actual)).toEqual(expected);
}

test('each section begins at local midnight', () => {
  expectSections('2024-06-21T15:00', MONDAY, {
    '2024-06-22T09:00': 'Today',
    '2024-06-21T00:00': 'Today',
    '2024-06-20T23:59:59.999': 'Yesterday',
    '2024-06-20T00:00': 'Yesterday',
    '2024-06-19T23:59': 'Earlier This Week',
    '2024-06-17T00:00': 'Earlier This Week',
    '2024-06-16T23:59': 'Earlier This Month',
    '2024-06-01T00:00': 'Earlier This Month',
    '2024-05-31T23:59': 'This Year',
    '2024-01-01T00:00': 'This Year',
    '2023-12-31T23:59': 'Older',
  });
});

test('a file moves on as midnight passes', () => {
  expectSections('2024-06-20T23:59:59.999', MONDAY, { '2024-06-20T23:59': 'Today' });
  expectSections('2024-06-21T00:00', MONDAY, { '2024-06-20T23:59': 'Yesterday' });
});

test.each([
  [SATURDAY, '2024-06-15T00:00', '2024-06-14T23:59'],
  [SUNDAY, '2024-06-16T00:00', '2024-06-15T23:59'],
  [MONDAY, '2024-06-17T00:00', '2024-06-16T23:59'],
])('a week that starts on day %d begins at %s', (firstWeekday, start, justBefore) => {
  expectSections('2024-06-20T12:00', firstWeekday, {
    [start]: 'Earlier This Week',
    [justBefore]: 'Earlier This Month',
  });
});

test('Yesterday wins on the first day of a week, a month and a year', () => {
  expectSections('2024-01-01T08:00', MONDAY, {
    '2023-12-31T08:00': 'Yesterday',
    '2023-12-30T23:59': 'Older',
  });
});

test('a week spans two months', () => {
  expectSections('2024-08-02T12:00', MONDAY, {
    '2024-07-29T00:00': 'Earlier This Week',
    '2024-07-28T23:59': 'This Year',
  });
});

test('a week spans two years', () => {
  expectSections('2025-01-03T12:00', SUNDAY, {
    '2024-12-29T00:00': 'Earlier This Week',
    '2024-12-28T23:59': 'Older',
  });
});

test('a day that daylight saving makes 25 hours long is one day', () => {
  expectSections('2024-04-07T00:00-04:00', MONDAY, {
    '2024-04-06T23:59-04:00': 'Yesterday',
    '2024-04-06T00:00-03:00': 'Yesterday',
    '2024-04-05T23:59-03:00': 'Earlier This Week',
  });
});

test('a day that daylight saving leaves without a midnight is one day', () => {
  expectSections('2024-09-08T12:00-03:00', SATURDAY, {
    '2024-09-08T01:00-03:00': 'Today',
    '2024-09-07T23:59-04:00': 'Yesterday',
    '2024-09-07T00:00-04:00': 'Yesterday',
    '2024-09-06T23:59-04:00': 'Earlier This Month',
  });
  expectSections('2024-09-09T00:10-03:00', SATURDAY, {
    '2024-09-08T01:00-03:00': 'Yesterday',
    '2024-09-07T23:59-04:00': 'Earlier This Week',
  });
});
