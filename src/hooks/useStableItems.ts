import {useEffect, useMemo, useRef} from 'react';
import {indexById} from '../utils/collections';
import {isJsonEqual} from '../utils/objects';

/**
 * Returns `items` with each unchanged one replaced by its previous object, wherever it has moved
 * to, so that its memoised row does not render again. An id that two pages share appears once.
 */
export function useStableItems<Item extends {id: string}>(
  items: Item[] | undefined,
): Item[] | undefined {
  const previousItems = useRef<Item[]>([]);

  const stableItems = useMemo(() => {
    if (!items) {
      return undefined;
    }
    const previousItemsById = indexById(previousItems.current);
    return [...indexById(items).values()].map(item => {
      const previousItem = previousItemsById.get(item.id);
      return previousItem && isJsonEqual(previousItem, item)
        ? previousItem
        : item;
    });
  }, [items]);

  useEffect(() => {
    previousItems.current = stableItems ?? [];
  }, [stableItems]);

  return stableItems;
}
