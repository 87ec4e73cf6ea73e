import {memo} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Button, FieldAlert, InputBox, Text} from '../../components';
import {formatRatio, formatYieldPercent} from '../../domain/numberFormatting';
import {previewWeight} from '../../domain/weightPreview';
import {calculateYieldPercent} from '../../domain/weights';
import {useFormatters} from '../../hooks/useFormatters';
import {useInputErrorMessage} from '../../hooks/useInputErrorMessage';
import type {BatchLot} from '../../services/database/queries/batchLots';
import {FONT_WEIGHTS, makeStyles} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import type {DryWeights, DryWeightTexts} from './dryWeightsSchema';

// Fits "126.50" at a font scale of 1, so that the inputs of all rows align.
const RATIO_COLUMN_WIDTH = 48;

interface DryWeightRowProps {
  lot: BatchLot;
  control: Control<DryWeightTexts, unknown, DryWeights>;
  autoFocus: boolean;
  /** Undefined on the last row. */
  nextLotId: string | undefined;
  focusLot(lotId: string): void;
  /** Offered for a missing weight. Undefined if the lot is the only one. */
  onExclude: ((lotId: string) => void) | undefined;
}

export const DryWeightRow = memo(
  ({
    lot,
    control,
    autoFocus,
    nextLotId,
    focusLot,
    onExclude,
  }: DryWeightRowProps) => {
    const {t} = useTranslation(['batch', 'lots', 'common', 'errors']);
    const styles = useStyles();
    const {fontScale} = useWindowDimensions();
    const {formatCustomerName, formatKilograms} = useFormatters();
    const {field, fieldState, formState} = useController({
      control,
      name: lot.id,
    });
    const isEmpty = field.value === '';
    // Sacks reach the scale in any order, so an empty field is an error only on submit.
    const errorText = useInputErrorMessage(
      formState.isSubmitted || !isEmpty ? fieldState.error?.message : undefined,
      field.value,
    );
    const preview = previewWeight(field.value, {
      rawGrams: lot.rawGrams,
      stage: 'dried',
    });
    // The first digit of most weights is unusual on its own, so the warning waits for a blur.
    const warningText =
      fieldState.isTouched && preview?.warning
        ? t(`errors:${preview.warning}`)
        : undefined;
    const problemText = errorText ?? warningText;

    return (
      <View style={styles.container}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text variant="rowTitle" numberOfLines={2}>
              {formatCustomerName(lot.customerName)}
            </Text>
            <Text variant="caption" color="secondaryText">
              {joinDetails(lot.code, formatKilograms(lot.rawGrams))}
            </Text>
          </View>
          <View style={styles.inputColumn}>
            <InputBox
              ref={field.ref}
              aria-label={t('weights.inputLabel', {code: lot.code})}
              placeholder={t('common:units.kg')}
              inputMode="decimal"
              autoFocus={autoFocus}
              enterKeyHint={nextLotId ? 'next' : 'done'}
              submitBehavior={nextLotId ? 'submit' : 'blurAndSubmit'}
              onSubmitEditing={() => nextLotId && focusLot(nextLotId)}
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              hasError={errorText !== undefined}
              inputStyle={styles.input}
            />
          </View>
          <View
            role="group"
            accessible
            accessibilityHint={t('lots:figures.ratioAndYield')}
            style={[
              styles.ratioColumn,
              {minWidth: RATIO_COLUMN_WIDTH * fontScale},
            ]}>
            <Text
              variant="heading"
              color={preview?.warning ? 'warning' : 'accent'}>
              {formatRatio(preview?.ratioHundredths ?? null)}
            </Text>
            {preview && (
              <Text variant="small" color="secondaryText">
                {formatYieldPercent(
                  calculateYieldPercent(lot.rawGrams, preview.weightGrams),
                )}
              </Text>
            )}
          </View>
        </View>
        {problemText !== undefined && (
          <FieldAlert
            text={problemText}
            tone={errorText ? 'error' : 'warning'}
          />
        )}
        {onExclude && isEmpty && errorText !== undefined && (
          <Button
            variant="outline"
            label={t('weights.exclude')}
            onPress={() => onExclude(lot.id)}
            style={styles.excludeButton}
          />
        )}
      </View>
    );
  },
);

const useStyles = makeStyles(({spacing}) => ({
  container: {gap: 6, paddingHorizontal: spacing.lg, paddingVertical: 10},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  texts: {flex: 1},
  inputColumn: {width: 88},
  input: {textAlign: 'right', fontWeight: FONT_WEIGHTS.medium},
  ratioColumn: {alignItems: 'flex-end'},
  excludeButton: {alignSelf: 'flex-start'},
}));
