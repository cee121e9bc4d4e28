import {
  isAllDayPeriod,
  type OpeningPeriod,
  type StatusDescription,
  type VenueStatus,
} from '@rambla/core';

export const statusStrings = {
  open: 'Open',
  closed: 'Closed',
  unknown: 'Hours unknown',
  allDay: 'Open 24 hours',
  dayNames: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  shortDayNames: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
} as const;

export interface StatusText {
  status: VenueStatus;
  /** Drawn in the status colour. */
  headline: string;
  detail?: string;
}

function formatOpeningDay(day: number, dayOffset: number): string {
  if (dayOffset === 0) return '';
  if (dayOffset === 1) return 'tomorrow ';
  return `${dayOffset === 7 ? 'next ' : ''}${statusStrings.shortDayNames[day]} `;
}

export function formatStatus(description: StatusDescription): StatusText {
  const { status } = description;
  const headline = statusStrings[status];
  switch (description.kind) {
    case 'noHours':
      return { status, headline };
    case 'override':
      return { status, headline: `${headline} today` };
    case 'allDay':
      return { status, headline: statusStrings.allDay };
    case 'closingSoon':
      return { status, headline: `Closes in ${description.minutesUntilClosing} min` };
    case 'closesAt': {
      const time = description.time === '00:00' ? 'at midnight' : description.time;
      return { status, headline, detail: `closes ${time}` };
    }
    case 'opensAt': {
      const { day, dayOffset, time } = description;
      return { status, headline, detail: `opens ${formatOpeningDay(day, dayOffset)}${time}` };
    }
  }
}

export function joinStatusText({ headline, detail }: StatusText): string {
  return detail ? `${headline} · ${detail}` : headline;
}

/** Returns one line for each period of a day, or "Closed". */
export function formatDayPeriods(periods: readonly OpeningPeriod[]): string[] {
  if (periods.length === 0) return [statusStrings.closed];
  return periods.map((period) =>
    isAllDayPeriod(period) ? statusStrings.allDay : `${period.opens}–${period.closes}`,
  );
}
