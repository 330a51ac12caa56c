import { getMailUrl, getPhoneUrl, isEmailAddress, isPhoneNumber } from './contactLinks';
import { groupGrades } from './grades';
import { getSubjectAccent, getSubjects, suggestSubjects } from './subjects';
import { getTimeSlots, getWeekdaysFrom, isInProgress, suggestNextSlot } from './timetable';
import type { Grade, SchoolPeriod } from './types';

/** One grade a day, from 1 January. */
function buildGrades(values: string[], subject = 'Maths'): Grade[] {
  return values.map((value, index) => ({
    id: `${subject}/${index}`,
    child_id: 'lena',
    subject,
    value,
    graded_on: `2027-01-0${index + 1}`,
    note: '',
    created_at: '2027-01-10T09:00:00Z',
  }));
}

function buildPeriod(fields: Partial<SchoolPeriod> = {}): SchoolPeriod {
  return {
    id: 'period',
    child_id: 'lena',
    weekday: 1,
    start_time: '08:30:00',
    end_time: '09:15:00',
    subject: 'Maths',
    room: '',
    created_at: '2027-01-01T09:00:00Z',
    ...fields,
  };
}

describe('grades', () => {
  test.each([
    [['2,5'], 2.5],
    [['2,5', '3.5', '3'], 3],
    [['0', '15'], 7.5],
  ])('%j average %d', (values, expected) => {
    expect(groupGrades(buildGrades(values))[0]?.statistics?.average).toBe(expected);
  });

  test.each(['2+', '1-', 'B', '87%', '18/20', '1e3'])(
    '%s leaves a subject without statistics',
    (value) => {
      expect(groupGrades(buildGrades(['2', value]))[0]?.statistics).toBeNull();
    },
  );

  test('the trend runs from the oldest grade to the newest', () => {
    expect(groupGrades(buildGrades(['3', '1', '2']))[0]?.statistics?.values).toEqual([3, 1, 2]);
  });

  test('case and accents do not split a subject', () => {
    const grades = [...buildGrades(['9'], 'Inglés'), ...buildGrades(['7'], 'ingles')];

    expect(groupGrades(grades)).toHaveLength(1);
  });
});

describe('subjects', () => {
  const maths = buildPeriod();
  const art = buildPeriod({ subject: 'Art', created_at: '2027-01-02T09:00:00Z' });

  test('a new subject changes no other’s colour', () => {
    const expected = getSubjectAccent(getSubjects([maths]), 'Maths');

    expect(getSubjectAccent(getSubjects([art, maths]), 'Maths')).toBe(expected);
  });

  test('ten subjects have ten colours', () => {
    const subjects = getSubjects([...'abcdefghij'].map((subject) => buildPeriod({ subject })));

    expect(new Set([...subjects.values()].map(({ accent }) => accent)).size).toBe(10);
  });

  test.each([
    ['', ['Maths', 'Art']],
    ['ma', ['Maths']],
    ['maths', ['Maths', 'Art']],
  ])('"%s" suggests %j', (text, expected) => {
    const suggestions = suggestSubjects(getSubjects([maths, art]), text);

    expect(suggestions.map(({ name }) => name)).toEqual(expected);
  });
});

describe('timetable', () => {
  const first = { start_time: '08:30', end_time: '09:15' };
  const second = { start_time: '09:20', end_time: '10:05' };

  test('the week starts with today', () => {
    expect(getWeekdaysFrom(6)).toEqual([6, 7, 1, 2, 3, 4, 5]);
  });

  test('a double lesson does not lengthen its time slot', () => {
    expect(getTimeSlots([buildPeriod({ end_time: '10:05:00' }), buildPeriod()])).toEqual([first]);
  });

  test.each([
    ['the first slot on an empty day', undefined, first],
    ['the next known slot', first, second],
    ['a new slot of the same length', second, { start_time: '10:05', end_time: '10:50' }],
  ])('quick entry suggests %s', (_name, previous, expected) => {
    expect(suggestNextSlot([first, second], previous)).toEqual(expected);
  });

  test.each([
    [1, '08:30', true],
    [1, '09:15', false],
    [2, '08:30', false],
  ])('on weekday %d at %s, a Monday 08:30 lesson is in progress: %s', (weekday, time, expected) => {
    expect(isInProgress(buildPeriod(), weekday, time)).toBe(expected);
  });
});

describe('contacts', () => {
  test.each([
    ['+49 (0)30 123-456', 'tel:+4930123456'],
    ['(033) 555/123', 'tel:033555123'],
  ])('%s dials %s', (phone, expected) => {
    expect(getPhoneUrl(phone)).toBe(expected);
  });

  test.each(['ask the office', '()-', '*21*123#'])('%s is no phone number', (text) => {
    expect(isPhoneNumber(text)).toBe(false);
  });

  test.each([
    ["a.o'neil+7b@grundschule-münchen.de", true],
    ['jörg@example.org', false],
    ['office@example..org', false],
    ['office@example.org.', false],
  ])('%s is an email address: %s', (text, expected) => {
    expect(isEmailAddress(text)).toBe(expected);
  });

  test('an address cannot add headers to a mail', () => {
    expect(getMailUrl('a?bcc=b@example.org')).toBe('mailto:a%3Fbcc%3Db@example.org');
  });
});
