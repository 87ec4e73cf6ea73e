import {formatAmount, formatWeight} from '../domain/numberFormatting';
import {i18n} from '../i18n';
import type {Language, LedgerEntry} from '../types/entities';

function getOriginalTitle(entry: LedgerEntry, language: Language): string {
  const t = i18n.getFixedT(language, ['printing', 'common']);
  if (entry.isOpeningBalance) {
    return t('entries.openingBalance');
  }
  const title = t(`entries.kinds.${entry.kind}`);
  const qualifier = entry.method
    ? t(`common:methods.${entry.method}`)
    : entry.lotCode;
  return qualifier ? `${title} · ${qualifier}` : title;
}

/** Returns "Drying · L-0142", "Payment · UPI" or, for a reversal, "Reversed: Payment · UPI". */
export function getEntryTitle(entry: LedgerEntry, language: Language): string {
  const t = i18n.getFixedT(language, 'printing');
  const title = getOriginalTitle(entry, language);
  return entry.reversedEntryId === null
    ? title
    : t('entries.reversal', {title});
}

/** Returns a charge's "250 kg × ₹4.00", or the reason for an adjustment or a reversal. */
export function getEntryDetail(
  entry: LedgerEntry,
  currency: string,
  language: Language,
): string | null {
  const t = i18n.getFixedT(language, 'printing');
  if (entry.reversalCause !== null) {
    return t(`entries.reversalCauses.${entry.reversalCause}`);
  }
  if (entry.rawGrams !== null && entry.rateMinor !== null) {
    return t('entries.chargeBasis', {
      weight: formatWeight(entry.rawGrams),
      rate: formatAmount(entry.rateMinor, currency),
    });
  }
  return entry.reason;
}
