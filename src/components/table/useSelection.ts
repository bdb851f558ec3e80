import { useState } from 'react';

interface SelectionChange {
  ids: string[];
  isSelected: boolean;
  /** The visible rows, which remain when a row is removed from "Select all". */
  pageIds: string[];
}

export interface Selection {
  /** Every row that matches the filters is selected, and `ids` is empty. */
  isAllSelected: boolean;
  ids: string[];
  isSelected: (id: string) => boolean;
  setSelected: (change: SelectionChange) => void;
  selectAll: () => void;
  clearSelection: () => void;
}

const EMPTY_STATE = { isAllSelected: false, ids: new Array<string>() };

/** The selection survives paging and sorting, and empties when `filters` changes. */
export function useSelection(filters: object): Selection {
  const filterKey = JSON.stringify(filters);
  const [selectedFilterKey, setSelectedFilterKey] = useState(filterKey);
  const [state, setState] = useState(EMPTY_STATE);
  if (filterKey !== selectedFilterKey) {
    setSelectedFilterKey(filterKey);
    setState(EMPTY_STATE);
  }

  function setSelected({ ids, isSelected, pageIds }: SelectionChange): void {
    setState((current) => {
      const otherIds = (current.isAllSelected ? pageIds : current.ids).filter(
        (id) => !ids.includes(id),
      );
      return { isAllSelected: false, ids: isSelected ? [...otherIds, ...ids] : otherIds };
    });
  }

  return {
    ...state,
    isSelected: (id) => state.isAllSelected || state.ids.includes(id),
    setSelected,
    selectAll: () => setState({ isAllSelected: true, ids: [] }),
    clearSelection: () => setState(EMPTY_STATE),
  };
}
