import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePermissions} from '../../context/FacilityContext';
import {sumWeights} from '../../domain/weights';
import {useAdvanceLots} from '../../hooks/useAdvanceLots';
import {useFormatters} from '../../hooks/useFormatters';
import {useSelection} from '../../hooks/useSelection';
import type {CustomerDetail} from '../../services/database/queries/customerDetail';
import type {PaymentInput} from '../../services/repositories/ledgerRepository';
import {makeStyles} from '../../theme';
import type {Grams, MinorUnits, PaymentMethod} from '../../types/entities';
import type {PickupReference} from '../../types/printers';
import {createFormResolver} from '../../utils/createFormResolver';
import {generateId} from '../../utils/generateId';
import {joinDetails} from '../../utils/joinDetails';
import {Button} from '../controls/Button';
import {usePaymentGuard} from '../customers/usePaymentGuard';
import {Notice} from '../display/Notice';
import {StatRow, StatTile} from '../display/StatTile';
import {Text} from '../display/Text';
import {FormSheet} from '../forms/FormSheet';
import {CheckboxRow} from '../lists/CheckboxRow';
import {Consequence, MessageConsequence} from '../lots/Consequence';
import type {OverlayProps} from '../overlays/SlidingModal';
import {BalanceTile} from './BalanceTile';
import {PaymentFields, pickupPaymentSchema} from './PaymentFields';
import {UpiPaymentCard} from './UpiPaymentCard';

export interface SavedPickup {
  reference: PickupReference;
  dryGrams: Grams;
  payment?: PaymentInput;
  remainingBalanceMinor: MinorUnits;
}

interface PickupFormSheetProps extends OverlayProps {
  customerDetail: CustomerDetail;
  lotId?: string;
  onSaved(pickup: SavedPickup): void;
}

export function PickupFormSheet({
  customerDetail,
  lotId,
  onSaved,
  ...overlayProps
}: PickupFormSheetProps) {
  const {customer, readyLots, heldMinor} = customerDetail;
  const {t} = useTranslation(['pickup', 'lots', 'common']);
  const styles = useStyles();
  const {canRecordPayments} = usePermissions();
  const {formatAmount, formatCustomerName, formatKilograms} = useFormatters();
  const [entryId] = useState(generateId);
  const {selectedIds, toggleId} = useSelection(
    lotId ? [lotId] : readyLots.map(lot => lot.id),
  );
  const form = useForm({
    resolver: createFormResolver(pickupPaymentSchema),
    defaultValues: {amountMinor: '', method: 'cash' as const},
  });
  const advance = useAdvanceLots();

  const selectedLots = readyLots.filter(lot => selectedIds.has(lot.id));
  const {dryGrams} = sumWeights(selectedLots);
  // The customer has already handed over a held payment, and must not be asked for it again.
  const balanceMinor = customerDetail.balanceMinor - heldMinor;
  const {guardPayment, warningSheet} = usePaymentGuard(balanceMinor);

  function savePickup(amountMinor: MinorUnits | null, method: PaymentMethod) {
    const customerId = customer.id;
    const lotIds = selectedLots.map(lot => lot.id);
    const payment =
      amountMinor === null
        ? undefined
        : {
            entryId,
            customerId,
            amountMinor,
            method,
            note: null,
            at: Date.now(),
          };
    const pickup: SavedPickup = {
      reference: {customerId, lotIds, paymentId: payment ? entryId : null},
      dryGrams,
      payment,
      remainingBalanceMinor: balanceMinor - (amountMinor ?? 0),
    };
    advance.mutate(
      {
        advances: lotIds.map(id => ({
          lotId: id,
          stage: 'picked_up',
          weightGrams: null,
        })),
        payment,
      },
      {onSuccess: () => onSaved(pickup)},
    );
  }

  const submitForm = form.handleSubmit(({amountMinor, method}) =>
    guardPayment(amountMinor ?? 0, () => savePickup(amountMinor, method)),
  );

  return (
    <FormSheet
      {...overlayProps}
      title={t('title')}
      subtitle={formatCustomerName(customer.name)}
      isDirty={form.formState.isDirty}
      error={advance.error}
      actions={
        <Button
          label={t('lots:actions.markAs', {
            stage: t('common:stages.picked_up'),
          })}
          isDisabled={selectedLots.length === 0}
          isBusy={advance.isPending}
          onPress={submitForm}
        />
      }>
      {readyLots.length === 0 ? (
        <Notice tone="warning" message={t('empty')} />
      ) : (
        <View style={styles.lots}>
          {readyLots.map(lot => (
            <CheckboxRow
              key={lot.id}
              title={lot.code}
              subtitle={joinDetails(
                lot.bagCount !== null &&
                  t('lots:figures.bagCount', {count: lot.bagCount}),
                t('lots:figures.rawWeight', {
                  weight: formatKilograms(lot.rawGrams),
                }),
                lot.alternateCode &&
                  t('lots:detail.alternateCode', {code: lot.alternateCode}),
              )}
              trailing={
                <Text variant="rowTitle" weight="bold">
                  {formatKilograms(lot.dryGrams)}
                </Text>
              }
              isChecked={selectedIds.has(lot.id)}
              onPress={() => toggleId(lot.id)}
              style={styles.lotRow}
            />
          ))}
        </View>
      )}
      <StatRow>
        <StatTile label={t('handOver')} value={formatKilograms(dryGrams)} />
        <BalanceTile balanceMinor={balanceMinor} />
      </StatRow>
      {heldMinor > 0 && (
        <Consequence
          icon="clock-outline"
          text={t('heldPayments', {amount: formatAmount(heldMinor)})}
        />
      )}
      {/* A payment typed before the permission was withdrawn stays visible; the server holds it. */}
      {canRecordPayments || form.formState.isDirty ? (
        <PaymentFields form={form} balanceMinor={balanceMinor} />
      ) : (
        balanceMinor > 0 && (
          <>
            <UpiPaymentCard amountMinor={balanceMinor} />
            <Consequence icon="lock-outline" text={t('paymentsNotAllowed')} />
          </>
        )
      )}
      <MessageConsequence customer={customer} />
      {warningSheet}
    </FormSheet>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  lots: {marginHorizontal: -spacing.lg, marginVertical: -spacing.xs},
  lotRow: {paddingVertical: 6},
}));
