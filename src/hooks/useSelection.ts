import {useCallback, useState} from 'react';

/** The ids of a list's checked rows. `toggleId` is stable, for memoised rows. */
export function useSelection(initialIds: string[] = []) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    () => new Set(initialIds),
  );

  const toggleId = useCallback((id: string) => {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) {
        nextIds.add(id);
      }
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    toggleId,
    selectIds: (ids: string[]) => setSelectedIds(new Set(ids)),
  };
}
