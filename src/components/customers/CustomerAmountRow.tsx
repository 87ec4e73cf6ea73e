import {useFormatters} from '../../hooks/useFormatters';
import {useIsCompactWidth} from '../../hooks/useIsCompactWidth';
import {Avatar} from '../display/Avatar';
import {ListRow, type ListRowProps} from '../lists/ListRow';

/** A customer's row with an amount as `trailing`. A narrow device gives the avatar's width to `name`. */
export function CustomerAmountRow({
  name,
  ...rowProps
}: Omit<ListRowProps, 'title' | 'leading'> & {name: string}) {
  const {formatCustomerName} = useFormatters();
  const isCompactWidth = useIsCompactWidth();
  return (
    <ListRow
      title={formatCustomerName(name)}
      leading={!isCompactWidth && <Avatar name={name} />}
      {...rowProps}
    />
  );
}
