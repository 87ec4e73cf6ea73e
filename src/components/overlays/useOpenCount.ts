import {useState} from 'react';

/** Counts a sheet's openings. As the `key` of a form sheet, it gives each opening a fresh state. */
export function useOpenCount(isOpen: boolean): number {
  const [state, setState] = useState({isOpen, openCount: 0});
  if (state.isOpen !== isOpen) {
    setState({isOpen, openCount: state.openCount + (isOpen ? 1 : 0)});
  }
  return state.openCount;
}
