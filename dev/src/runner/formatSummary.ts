import type { DevApi } from '../startDevApi';
import { TEST_EDITOR, TEST_USER } from '../testLogins';

interface Addresses {
  previewUrl: string;
  metroUrl: string;
}

function getNotice({ pool, isSeeded }: DevApi): string | undefined {
  if (!pool) return 'DATABASE_URL is not set: data is kept in memory, and there is no back office.';
  if (!isSeeded) return 'The database has its own data, so it gets no samples or test logins.';
  return undefined;
}

export function formatSummary(api: DevApi, { previewUrl, metroUrl }: Addresses): string {
  const { url, publicUrl, pool, isSeeded } = api;
  const rows = {
    'Browser preview': previewUrl,
    'Back office': pool && `${url}/admin/`,
    'Mail inbox': `${url}/dev/mail`,
    API: `${url} (phones use ${publicUrl})`,
    'Metro for phones': `${metroUrl} (enter it in a development build)`,
    'App login': isSeeded && `${TEST_USER.email} / ${TEST_USER.password}`,
    'Editor login': isSeeded && pool && `${TEST_EDITOR.email} / ${TEST_EDITOR.password}`,
  };
  const table = Object.entries(rows)
    .filter(([, value]) => value)
    .map(([label, value]) => `  ${label.padEnd(18)}${value}`)
    .join('\n');
  const sections = ['Rambla is running. Press Ctrl-C to stop.', table, getNotice(api)];
  return `\n${sections.filter(Boolean).join('\n\n')}\n`;
}
