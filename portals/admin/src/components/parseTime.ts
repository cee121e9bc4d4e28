/** Converts `9`, `930`, `9.30` or `9:30` to `HH:mm`, and 24:00 to 00:00. Otherwise `undefined`. */
export function parseTime(text: string): string | undefined {
  const [, hour, minute = '00'] = /^([01]?\d|2[0-4])(?:[:.]?([0-5]\d))?$/.exec(text.trim()) ?? [];
  if (hour === '24') return minute === '00' ? '00:00' : undefined;
  return hour && `${hour.padStart(2, '0')}:${minute}`;
}
