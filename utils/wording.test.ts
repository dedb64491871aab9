import { dayAndTimeLabel, dayLabel } from './dates';
import { initialOf } from './initial';

test('days are named by the calendar, not by hours gone by', () => {
  const saturdayNight = new Date(2030, 2, 9, 0, 30);
  const days = [
    new Date(2030, 2, 9),
    new Date(2030, 2, 8, 23, 50),
    new Date(2030, 2, 3),
    new Date(2030, 2, 2),
    new Date(2029, 11, 31),
  ];

  expect(days.map((day) => dayLabel(day, saturdayNight))).toEqual([
    'Today',
    'Yesterday',
    'Sunday',
    'Mar 2',
    'Dec 31, 2029',
  ]);
  expect(dayAndTimeLabel(days[1], saturdayNight)).toBe('Yesterday, 11:50 PM');
});

test('an initial is one whole character', () => {
  const names = [' ana', 'e\u0301va', '👩🏽‍🚀 Cy', '🇳🇴🇸🇪', ''];
  expect(names.map(initialOf)).toEqual(['A', 'E\u0301', '👩🏽‍🚀', '🇳🇴', '?']);
});

test('an unnamed column’s initial keeps its number', () => {
  const names = ['Player 12', 'Team 2', 'Cy 2'];
  expect(names.map(initialOf)).toEqual(['P12', 'T2', 'C']);
});
