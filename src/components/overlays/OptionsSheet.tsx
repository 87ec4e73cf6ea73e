import {useModalQueue} from '../../context/ModalQueueContext';
import {Icon, type IconName} from '../display/Icon';
import {ListRow} from '../lists/ListRow';
import {BottomSheet} from './BottomSheet';
import type {OverlayProps} from './SlidingModal';

export interface SheetOption {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Runs after the sheet has closed, so it may navigate or open any other modal. */
  onPress(): void;
}

interface OptionsSheetProps extends OverlayProps {
  title: string;
  subtitle?: string;
  /** `false` entries are skipped, so an option can be conditional. */
  options: (SheetOption | false)[];
}

export function OptionsSheet({options, ...sheetProps}: OptionsSheetProps) {
  const queue = useModalQueue();

  function renderOption(option: SheetOption) {
    const color = option.isDestructive ? 'error' : undefined;
    return (
      <ListRow
        key={option.label}
        title={option.label}
        titleColor={color}
        subtitle={option.description}
        leading={<Icon name={option.icon} color={color} />}
        disabled={option.isDisabled}
        onPress={() => {
          sheetProps.onClose();
          queue.runAfterDismissal(option.onPress);
        }}
      />
    );
  }

  return (
    <BottomSheet layout="flush" {...sheetProps}>
      {options.map(option => option && renderOption(option))}
    </BottomSheet>
  );
}
