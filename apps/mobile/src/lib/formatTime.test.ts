import { DAY, NOW, TODAY } from '@print-studio/test/builders';
import { getCalendars } from 'expo-localization';
import { formatClockTime, formatDateTime, formatDueDate, formatDuration } from './formatTime';

test.each([
  [true, '14:05'],
  [false, '2:05 pm'],
])('with uses24hourClock=%s the time reads %s', (uses24hourClock, text) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  expect(formatClockTime(NOW)).toBe(text);
});

test.each([
  [-1, 'Yesterday, 14:05'],
  [6, '16 Mar, 14:05'],
  [-365, '10 Mar 2026, 14:05'],
])('%i days from now reads %s', (dayCount, text) => {
  expect(formatDateTime(NOW + dayCount * DAY, TODAY)).toBe(text);
});

test.each([
  ['2027-03-08', '2 days late'],
  ['2027-03-10', 'Today'],
  ['2027-03-11', 'Tomorrow'],
  ['2027-03-29', 'In 19 days'],
])('the print date %s reads %s', (date, text) => {
  expect(formatDueDate(date, TODAY)).toBe(text);
});

test.each([
  [30, '30 min'],
  [90, '1 h 30 min'],
  [1440, '24 h'],
  [2880, '2 days'],
  [2881, '2 days 1 h'],
])('%i minutes read %s', (minutes, text) => {
  expect(formatDuration(minutes)).toBe(text);
});
