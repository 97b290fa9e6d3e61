import { getTrendTimeRange } from './timeRange';

const parseTime = (text) => new Date(text).getTime();
const NOW = parseTime('2027-04-01T12:00');

function getRange(dates, ...startTimes) {
  return getTrendTimeRange(
    startTimes.map((time) => ({ startedAt: parseTime(time) })),
    dates,
    NOW,
  );
}

function parseRange(from, to) {
  return { from: parseTime(from), to: parseTime(to) };
}

test('a period ends today', () => {
  expect(getRange('7d', '2027-03-30T08:15')).toEqual(
    parseRange('2027-03-26T00:00', '2027-04-01T23:59:59.999'),
  );
});

test('all time covers the whole days of the recordings', () => {
  expect(getRange('all', '2027-03-30T08:15', '2027-01-02T22:00')).toEqual(
    parseRange('2027-01-02T00:00', '2027-03-30T23:59:59.999'),
  );
});

test('the recordings of a single day get a margin that stays within that day', () => {
  expect(getRange('all', '2027-03-30T00:01', '2027-03-30T10:05')).toEqual(
    parseRange('2027-03-30T00:00', '2027-03-30T10:07'),
  );
});
