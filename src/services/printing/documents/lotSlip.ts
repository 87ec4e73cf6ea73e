import {formatLocalDateTime} from '../../../domain/dateFormatting';
import {
  formatAmount,
  formatRatio,
  formatYieldPercent,
} from '../../../domain/numberFormatting';
import {ACTIVE_STAGES} from '../../../domain/stages';
import {calculateYieldPercent} from '../../../domain/weights';
import type {Customer, Lot} from '../../../types/entities';
import {
  collectBlocks,
  createCenteredText,
  createRow,
  createText,
  DIVIDER,
  type PrintDocument,
} from './blocks';
import {
  buildCustomerSection,
  buildFooter,
  buildHeader,
  buildWeightRow,
  type DocumentContext,
} from './sections';

export function buildLotSlip(
  context: DocumentContext,
  lot: Lot,
  customer: Customer,
): PrintDocument {
  const {facility, language, t} = context;
  const intakeTime = formatLocalDateTime(
    lot.createdAt,
    facility.timeZone,
    language,
  );
  const yieldPercent = calculateYieldPercent(lot.rawGrams, lot.dryGrams);
  const charge = formatAmount(lot.chargeMinor, facility.currency);

  return collectBlocks(
    ...buildHeader(context, t('slip.title')),
    createCenteredText(lot.code, 'large'),
    lot.alternateCode !== null &&
      createCenteredText(t('slip.alternateCode', {code: lot.alternateCode})),
    ...buildCustomerSection(context, customer),
    createRow(t('slip.date'), intakeTime),
    createRow(t('slip.stage'), t(`common:stages.${lot.stage}`)),
    lot.bagCount !== null && createRow(t('slip.bags'), String(lot.bagCount)),
    lot.gradeNote !== null &&
      createText(t('slip.grade', {note: lot.gradeNote})),
    DIVIDER,
    buildWeightRow(context, t('slip.rawWeight'), lot.rawGrams, 'tall'),
    lot.dryGrams !== null &&
      buildWeightRow(context, t('slip.dryWeight'), lot.dryGrams, 'tall'),
    lot.ratioHundredths !== null &&
      createRow(t('slip.ratio'), formatRatio(lot.ratioHundredths)),
    yieldPercent !== null &&
      createRow(t('slip.yield'), formatYieldPercent(yieldPercent)),
    lot.chargeMinor > 0 && createRow(t('slip.charge'), charge, 'bold'),
    ...buildFooter(context),
    ACTIVE_STAGES.includes(lot.stage) && createCenteredText(t('slip.reminder')),
  );
}
