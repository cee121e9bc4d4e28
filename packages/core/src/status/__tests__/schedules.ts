import { toCityTime, type VenueSchedule } from '..';

export const DAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Parses periods such as `Fri 20:00-02:00`. */
export function createSchedule(...periods: string[]): VenueSchedule {
  return {
    openingHours: periods.map((period) => {
      const [dayName = '', opens = '', closes = ''] = period.split(/[ -]/);
      return { day: DAY_NAMES.indexOf(dayName), opens, closes };
    }),
  };
}

/** Parses a clock such as `Mon 10:00`, in the week of Sunday 2026-06-07. */
export function createCityTime(clock: string) {
  const [dayName = '', time] = clock.split(' ');
  const dayOfMonth = String(7 + DAY_NAMES.indexOf(dayName)).padStart(2, '0');
  return toCityTime(new Date(`2026-06-${dayOfMonth}T${time}-03:00`), 'America/Montevideo');
}
