import {formatGreeting} from '../../src/domain/greeting';

test.each([
  [4, 'Saturday night'],
  [5, 'Sunday morning'],
  [12, 'Sunday afternoon'],
  [17, 'Sunday evening'],
  [22, 'Sunday night'],
])('hour %i of a Sunday is %s', (hour, expectedGreeting) => {
  expect(formatGreeting(new Date(2027, 0, 10, hour))).toBe(expectedGreeting);
});
