import {useWindowDimensions} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsCompactWidth} from '../../hooks/useIsCompactWidth';
import {MAX_FONT_SCALE} from '../../theme';
import {Avatar} from '../display/Avatar';
import {ListRow, type ListRowProps} from '../lists/ListRow';

// The width of a long word of a name at a font scale of 1.
const MIN_NAME_WIDTH = 102;

/** A customer's row with an amount as `trailing`. A narrow device gives the avatar's width to `name`. */
export function CustomerAmountRow({
  name,
  ...rowProps
}: Omit<ListRowProps, 'title' | 'leading'> & {name: string}) {
  const {formatCustomerName} = useFormatters();
  const isCompactWidth = useIsCompactWidth();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <ListRow
      title={formatCustomerName(name)}
      leading={!isCompactWidth && <Avatar name={name} />}
      minTextWidth={MIN_NAME_WIDTH * fontScale}
      {...rowProps}
    />
  );
}
