import { formatWeekday, formatWeekdayList } from './dates';
import { ALL_WEEKDAYS } from './weekdays';

import { i18n } from '@/i18n';

afterEach(() => i18n.changeLanguage('en'));

test.each(['en', 'de', 'bs', 'es'])(
  'two letters tell the weekdays apart in %s',
  async (language) => {
    await i18n.changeLanguage(language);

    const names = ALL_WEEKDAYS.map((weekday) => formatWeekday(weekday, 'twoLetters'));

    expect(new Set(names).size).toBe(7);
  },
);

test('Bosnian abbreviates Wednesday as "Sri"', async () => {
  await i18n.changeLanguage('bs');

  expect(formatWeekdayList([3, 1])).toBe('Pon, Sri');
});
