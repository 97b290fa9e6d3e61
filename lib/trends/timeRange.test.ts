import { getTrendTimeRange } from './timeRange';

const parseTime = (text) => new Date(text).getTime();
const NOW = parseTime('2027-04-01T12:00');

test.each([
  ['a period ends today', ['2027-03-30T08:15'], '7d', '2027-03-26T00:00', '2027-04-01T23:59'],
  [
    'all time covers whole days',
    ['2027-03-30T08:15', '2027-01-02T22:00'],
    'all',
    '2027-01-02T00:00',
    '2027-03-30T23:59',
  ],
  [
    'a single day covers whole hours',
    ['2027-03-30T08:15', '2027-03-30T10:05'],
    'all',
    '2027-03-30T08:00',
    '2027-03-30T10:59',
  ],
])('%s', (_, startTimes, dates, from, lastMinute) => {
  const recordings = startTimes.map((time) => ({ startedAt: parseTime(time) }));

  expect(getTrendTimeRange(recordings, dates, NOW)).toEqual({
    from: parseTime(from),
    to: parseTime(`${lastMinute}:59.999`),
  });
});
