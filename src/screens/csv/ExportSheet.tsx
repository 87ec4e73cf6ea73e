import {useTranslation} from 'react-i18next';
import {OptionsSheet, type IconName, type OverlayProps} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {EXPORT_KINDS, type ExportKind} from '../../services/csv/exportFile';
import type {DateRange} from '../../types/entities';

const EXPORT_ICONS: Record<ExportKind, IconName> = {
  lots: 'sack',
  ledger: 'book-open-outline',
  balances: 'account-cash-outline',
};

interface ExportSheetProps extends OverlayProps {
  range: DateRange;
  onExport(kind: ExportKind): void;
}

export function ExportSheet({
  range,
  onExport,
  ...overlayProps
}: ExportSheetProps) {
  const {t} = useTranslation('csv');
  const {formatDateRange} = useFormatters();
  return (
    <OptionsSheet
      {...overlayProps}
      title={t('export.title')}
      subtitle={formatDateRange(range)}
      options={EXPORT_KINDS.map(kind => ({
        icon: EXPORT_ICONS[kind],
        label: t(`export.kinds.${kind}`),
        description: t(`export.descriptions.${kind}`),
        onPress: () => onExport(kind),
      }))}
    />
  );
}
