import {BottomSheet, type BottomSheetProps} from '../overlays/BottomSheet';
import {useSheet} from '../overlays/useSheet';
import {DiscardSheet} from './DiscardSheet';

/** A `BottomSheet` that asks before the user closes it while `isDirty`. */
export function FormSheet({
  isDirty,
  onClose,
  children,
  ...sheetProps
}: BottomSheetProps & {isDirty: boolean}) {
  const discardSheet = useSheet();
  return (
    <BottomSheet
      {...sheetProps}
      onClose={isDirty ? discardSheet.open : onClose}>
      {children}
      <DiscardSheet {...discardSheet.props} onDiscard={onClose} />
    </BottomSheet>
  );
}
