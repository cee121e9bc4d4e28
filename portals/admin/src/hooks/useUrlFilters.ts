import { useSearchParams } from 'react-router';

type Filters = Record<string, string | undefined>;

/** Keeps a list's filters in the query string. An empty value removes its parameter. */
export function useUrlFilters(): [Filters, (changes: Filters) => void] {
  const [searchParams, setSearchParams] = useSearchParams();

  function updateFilters(changes: Filters): void {
    // `searchParams` lags behind the URL while a navigation renders.
    const parameters = new URLSearchParams(window.location.search);
    for (const [name, value] of Object.entries(changes)) {
      if (value) parameters.set(name, value);
      else parameters.delete(name);
    }
    setSearchParams(parameters, { replace: true });
  }

  return [Object.fromEntries(searchParams), updateFilters];
}
