import {useRef, useState} from 'react';
import type {TextInputProps} from 'react-native';

interface Selection {
  start: number;
  end: number;
}

/** Inserts text at the caret of the input that has `inputProps`, or at its end before any focus. */
export function useCaretInsertion(
  text: string,
  setText: (text: string) => void,
) {
  const lastSelection = useRef<Selection>(null);
  // Set only after an insertion, because a permanently controlled selection disturbs Android's keyboard.
  const [forcedSelection, setForcedSelection] = useState<Selection>();

  function insertText(insertedText: string) {
    const {start, end} = lastSelection.current ?? {
      start: text.length,
      end: text.length,
    };
    const caretIndex = start + insertedText.length;
    setText(text.slice(0, start) + insertedText + text.slice(end));
    lastSelection.current = {start: caretIndex, end: caretIndex};
    setForcedSelection(lastSelection.current);
  }

  function replaceText(nextText: string) {
    setText(nextText);
    lastSelection.current = null;
    setForcedSelection(undefined);
  }

  const inputProps = {
    selection: forcedSelection,
    onChange: () => setForcedSelection(undefined),
    onSelectionChange({nativeEvent}) {
      lastSelection.current = nativeEvent.selection;
      setForcedSelection(undefined);
    },
  } satisfies TextInputProps;

  return {inputProps, insertText, replaceText};
}
