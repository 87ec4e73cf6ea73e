import {useTranslation} from 'react-i18next';
import {
  AmountText,
  BottomSheet,
  Button,
  Notice,
  Stat,
  SummaryRow,
  type OverlayProps,
} from '../../components';
import {useAppearance} from '../../context/AppearanceContext';
import {useFacility, usePermissions} from '../../context/FacilityContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import type {LedgerLine} from '../../services/database/queries/ledger';
import {listLotsByIds} from '../../services/database/queries/lots';
import {getEntryDetail, getEntryTitle} from '../../services/entryDescription';

interface EntrySheetProps extends OverlayProps {
  line: LedgerLine;
  onOpenLot(lotId: string): void;
  onVoid(): void;
}

/** A charge is corrected through its lot instead. */
function isVoidable(line: LedgerLine): boolean {
  return (
    line.kind !== 'charge' && !line.isReversed && line.reversedEntryId === null
  );
}

export function EntrySheet({
  line,
  onOpenLot,
  onVoid,
  ...overlayProps
}: EntrySheetProps) {
  const {t} = useTranslation('ledger');
  const {language} = useAppearance();
  const {currency} = useFacility();
  const {isOwner} = usePermissions();
  const {formatAmount, formatDayAndTime} = useFormatters();
  // A customer's device does not hold a lot that has moved to another customer.
  const lot = useLocalQuery(['entryLots', line.lotId], reader =>
    listLotsByIds(reader, line.lotId === null ? [] : [line.lotId]),
  ).data?.[0];
  const isReversal = line.reversedEntryId !== null;
  const chargeBasis =
    line.kind === 'charge' && !isReversal
      ? getEntryDetail(line, currency, language)
      : null;

  function renderAction() {
    if (isOwner && isVoidable(line)) {
      return (
        <Button
          variant="tonal"
          icon="undo"
          label={t('voiding.action')}
          onPress={onVoid}
        />
      );
    }
    return (
      lot && (
        <Button
          variant="tonal"
          icon="sack"
          label={t('entry.openLot')}
          onPress={() => onOpenLot(lot.id)}
        />
      )
    );
  }

  return (
    <BottomSheet
      {...overlayProps}
      title={getEntryTitle(line, language)}
      subtitle={formatDayAndTime(line.at)}
      actions={renderAction()}>
      <AmountText
        isSigned
        amountMinor={line.amountMinor}
        variant="display"
        maxFontSizeMultiplier={1.1}
      />
      {isReversal && (
        <Notice
          tone="accent"
          message={t(`entry.reversalCauses.${line.reversalCause ?? 'voided'}`)}
        />
      )}
      {line.isReversed && (
        <Notice tone="neutral" message={t('entry.reversed')} />
      )}
      {chargeBasis !== null && (
        <SummaryRow label={t('entry.chargeBasis')} value={chargeBasis} />
      )}
      <SummaryRow
        label={t(
          line.balanceMinor < 0 ? 'entry.creditAfter' : 'entry.balanceAfter',
        )}
        value={formatAmount(Math.abs(line.balanceMinor))}
      />
      {line.memberName !== null && (
        <SummaryRow label={t('entry.member')} value={line.memberName} />
      )}
      {line.reason !== null && (
        <Stat
          label={t('fields.reason')}
          value={line.reason}
          variant="bodyLarge"
        />
      )}
      {line.note !== null && (
        <Stat label={t('fields.note')} value={line.note} variant="bodyLarge" />
      )}
    </BottomSheet>
  );
}
