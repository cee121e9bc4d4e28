import { Fragment, type ReactElement, type ReactNode } from 'react';
import { FlashList } from '@shopify/flash-list';
import { Sheet } from './Sheet';

/** A longer list fills the screen, and mounts only its visible rows. */
const MAX_SHORT_LIST_LENGTH = 7;

interface ListSheetProps<Item> {
  title: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** The row must include its horizontal padding. */
  renderRow: (item: Item) => ReactElement;
  /** Shown while `items` is empty. */
  emptyContent?: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
  testID: string;
}

/** An open sheet with any number of rows. */
export function ListSheet<Item>({
  items,
  getKey,
  renderRow,
  emptyContent,
  ...sheetProps
}: Readonly<ListSheetProps<Item>>): ReactElement {
  const isLongList = items.length > MAX_SHORT_LIST_LENGTH;
  return (
    <Sheet isOpen hasOwnScrolling={isLongList} isBodyInset={items.length === 0} {...sheetProps}>
      {items.length === 0 && emptyContent}
      {isLongList ? (
        <FlashList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item }) => renderRow(item)}
          testID="sheet-list"
        />
      ) : (
        items.map((item) => <Fragment key={getKey(item)}>{renderRow(item)}</Fragment>)
      )}
    </Sheet>
  );
}
