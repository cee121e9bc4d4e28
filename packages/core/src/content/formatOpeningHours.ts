import type { OpeningPeriod } from './venue.schema';

const DAY_ABBREVIATIONS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

function formatDayTimes(periods: readonly OpeningPeriod[], day: number): string {
  return periods
    .filter((period) => period.day === day)
    .map(({ opens, closes }) => `${opens}-${closes === '00:00' ? '24:00' : closes}`)
    .sort()
    .join(',');
}

/** Returns OpenStreetMap's notation, "Mo-Fr 09:00-17:00; Sa 10:00-14:00", in any period order. */
export function formatOpeningHours(periods: readonly OpeningPeriod[]): string {
  const timesFromMonday = DAY_ABBREVIATIONS.map((_, index) =>
    formatDayTimes(periods, (index + 1) % 7),
  );

  const rules: string[] = [];
  let firstIndex = 0;
  timesFromMonday.forEach((times, index) => {
    if (times === timesFromMonday[index + 1]) return;
    const lastDay = index > firstIndex ? `-${DAY_ABBREVIATIONS[index]}` : '';
    if (times) rules.push(`${DAY_ABBREVIATIONS[firstIndex]}${lastDay} ${times}`);
    firstIndex = index + 1;
  });
  return rules.join('; ');
}
