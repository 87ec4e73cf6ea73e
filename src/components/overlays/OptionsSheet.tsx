import {Fragment} from 'react';
import {useModalQueue} from '../../context/ModalQueueContext';
import {makeStyles} from '../../theme';
import {Icon, type IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {ListRow} from '../lists/ListRow';
import {BottomSheet} from './BottomSheet';
import type {OverlayProps} from './SlidingModal';

const ICON_SIZE = 24;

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
  const styles = useStyles();
  const queue = useModalQueue();

  function renderOption(option: SheetOption) {
    const color = option.isDestructive ? 'error' : undefined;
    return (
      <Fragment key={option.label}>
        <ListRow
          title={option.label}
          titleColor={color}
          subtitle={!option.isDisabled && option.description}
          leading={<Icon name={option.icon} size={ICON_SIZE} color={color} />}
          disabled={option.isDisabled}
          onPress={() => {
            sheetProps.onClose();
            queue.runAfterDismissal(option.onPress);
          }}
        />
        {/* A disabled row is dimmed, and the reason must stay readable. */}
        {option.isDisabled && option.description ? (
          <Text
            variant="caption"
            color="secondaryText"
            style={styles.disabledReason}>
            {option.description}
          </Text>
        ) : null}
      </Fragment>
    );
  }

  return (
    <BottomSheet layout="flush" {...sheetProps}>
      {options.map(option => option && renderOption(option))}
    </BottomSheet>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  disabledReason: {
    marginTop: -spacing.md,
    marginBottom: spacing.md,
    marginLeft: spacing.lg + ICON_SIZE + spacing.md,
    marginRight: spacing.lg,
  },
}));
