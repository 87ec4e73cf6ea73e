import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, NumberField, TextField} from '../../components';
import {makeStyles} from '../../theme';
import {CustomerField} from './CustomerField';
import type {LotFormControl} from './lotFormSchema';

interface LotFormFieldsProps extends PropsWithChildren {
  control: LotFormControl;
  startsOnWeight: boolean;
  /** Shown under the weight. */
  chargePreview: ReactNode;
}

/** The cards of New lot and Edit lot. `children` follow the optional fields. */
export function LotFormFields({
  control,
  startsOnWeight,
  chargePreview,
  children,
}: LotFormFieldsProps) {
  const {t} = useTranslation(['intake', 'common']);
  const styles = useStyles();
  const [isWeightAutoFocused, setIsWeightAutoFocused] =
    useState(startsOnWeight);
  return (
    <>
      <Card>
        <CustomerField
          control={control}
          onPicked={() => setIsWeightAutoFocused(true)}
        />
      </Card>
      <Card style={styles.weightCard}>
        {/* The key applies `autoFocus` anew. Unlike `setFocus`, it waits for Android's window focus. */}
        <NumberField
          key={String(isWeightAutoFocused)}
          autoFocus={isWeightAutoFocused}
          control={control}
          name="rawGrams"
          label={t('rawWeight')}
          unit={t('common:units.kg')}
        />
        {chargePreview}
      </Card>
      <Card>
        <View style={styles.row}>
          <NumberField
            control={control}
            name="bagCount"
            label={t('bags')}
            isOptional
            size="regular"
            inputMode="numeric"
            style={styles.bags}
          />
          <TextField
            control={control}
            name="gradeNote"
            label={t('gradeNote')}
            isOptional
            style={styles.gradeNote}
          />
        </View>
        {children}
      </Card>
    </>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  weightCard: {gap: 10},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    rowGap: spacing.md,
  },
  bags: {flexGrow: 1, flexBasis: 100},
  gradeNote: {flexGrow: 5, flexBasis: 150},
}));
