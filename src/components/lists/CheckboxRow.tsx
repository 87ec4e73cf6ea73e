import {makeStyles} from '../../theme';
import {Icon} from '../display/Icon';
import {ListRow, type ListRowProps} from './ListRow';

interface CheckboxRowProps extends Omit<ListRowProps, 'leading'> {
  isChecked: boolean;
}

export function CheckboxRow({isChecked, style, ...rowProps}: CheckboxRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={
        isChecked ? (
          <Icon name="checkbox-marked" color="accent" />
        ) : (
          <Icon name="checkbox-blank-outline" />
        )
      }
      style={[styles.row, style]}
      {...rowProps}
    />
  );
}

const useStyles = makeStyles({row: {paddingVertical: 10}});
