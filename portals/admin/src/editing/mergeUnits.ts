import type { MergeUnit, Versions } from './mergeEdits';

/** Groups the fields `names`, which make sense only together. */
export function createFieldUnit<Values>(
  label: string,
  names: readonly (keyof Values)[],
  describe = (values: Values): string => names.map((name) => values[name]).join(', '),
): MergeUnit<Values> {
  return {
    key: label,
    label,
    describe,
    read: (values) => names.map((name) => values[name]),
    copy: (source, target) =>
      names.reduce((merged, name) => ({ ...merged, [name]: source[name] }), target),
  };
}

interface ListOptions<Name, Item> {
  name: Name;
  noun: string;
  getItemTitle(item: Item): string;
  describeItem(item: Item): string;
}

function copyItem<Item extends { id: string }>(id: string, source: Item[], target: Item[]): Item[] {
  const sourceIndex = source.findIndex((item) => item.id === id);
  const sourceItem = source[sourceIndex];
  if (!sourceItem) return target.filter((item) => item.id !== id);
  if (target.some((item) => item.id === id)) {
    return target.map((item) => (item.id === id ? sourceItem : item));
  }
  const precedingIds = source.slice(0, sourceIndex).map((item) => item.id);
  const lastPrecedingIndex = target.findLastIndex((item) => precedingIds.includes(item.id));
  return target.toSpliced(lastPrecedingIndex + 1, 0, sourceItem);
}

/** Returns a unit for the order of a list, then one for each of its items, matched by id. */
export function createListUnits<
  Name extends string,
  Item extends { id: string },
  Values extends Record<Name, Item[]>,
>(
  { base, mine, theirs }: Versions<Values>,
  { name, noun, getItemTitle, describeItem }: ListOptions<Name, Item>,
): MergeUnit<Values>[] {
  const findItem = (values: Values, id: string): Item | undefined =>
    values[name].find((item) => item.id === id);
  const isShared = ({ id }: Item): boolean =>
    [base, mine, theirs].every((values) => findItem(values, id));

  const orderUnit: MergeUnit<Values> = {
    key: name,
    label: `Order of the ${noun.toLowerCase()}s`,
    read: (values) => values[name].filter(isShared).map(({ id }) => id),
    describe: (values) => values[name].map(getItemTitle).join(' → '),
    copy(source, target) {
      const orderedItems = source[name].filter(isShared).map(({ id }) => findItem(target, id)!);
      const items = target[name].map((item) => (isShared(item) ? orderedItems.shift()! : item));
      return { ...target, [name]: items };
    },
  };

  const itemsById = new Map([...theirs[name], ...base[name]].map((item) => [item.id, item]));
  const itemUnits = [...itemsById].map(([id, item]): MergeUnit<Values> => ({
    key: `${name}.${id}`,
    label: `${noun} “${getItemTitle(item)}”`,
    read: (values) => findItem(values, id),
    describe(values) {
      const currentItem = findItem(values, id);
      return currentItem ? describeItem(currentItem) : 'Removed';
    },
    copy: (source, target) => ({ ...target, [name]: copyItem(id, source[name], target[name]) }),
  }));
  return [orderUnit, ...itemUnits];
}
