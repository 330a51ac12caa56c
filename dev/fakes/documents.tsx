import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import type { Documents } from '@/platform/interfaces/documents';

function buildSampleCalendar(): string {
  const getDate = (dayOffset: number) => format(addDays(new Date(), dayOffset), 'yyyyMMdd');
  const events = [
    ['SUMMARY:Parents’ evening', `DTSTART:${getDate(1)}T183000`, 'DURATION:PT90M'],
    ['SUMMARY:Choir', `DTSTART:${getDate(2)}T150000`, 'DURATION:PT1H', 'RRULE:FREQ=WEEKLY'],
    ['SUMMARY:Class trip', `DTSTART;VALUE=DATE:${getDate(9)}`, `DTEND;VALUE=DATE:${getDate(12)}`],
    ['SUMMARY:Science fair', `DTSTART:${getDate(20)}T100000`, 'DURATION:PT4H'],
    ['SUMMARY:Bake sale', `DTSTART:${getDate(5)}T120000`, 'STATUS:CANCELLED'],
  ];
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...events.flatMap((lines, index) => ['BEGIN:VEVENT', `UID:${index}`, ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
  ].join('\r\n');
}

let nextDocument: { name: string; text: string } | null = null;

export const documentControls = {
  /** Sets what the picker returns next, in place of a sample school calendar. */
  setNextDocument(name: string, text: string): void {
    nextDocument = { name, text };
  },
};

/** For the browser preview, where the share sheet is a download. */
export const fakeDocuments: Documents = {
  async pickDocument() {
    const { name, text } = nextDocument ?? { name: 'school-year.ics', text: buildSampleCalendar() };
    nextDocument = null;
    return { name, content: new File([text], name) };
  },

  async shareArchive({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
  },

  deleteCopies: async () => undefined,
};
