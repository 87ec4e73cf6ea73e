import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, FormScreen, IconBadge, Text} from '../../components';
import {MessageConsequence} from '../../components/lots/Consequence';
import {useCustomerDetail} from '../../hooks/useCustomerDetail';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';
import {useLotDetail} from '../../hooks/useLotDetail';
import {usePrinting} from '../../hooks/usePrinting';
import {makeStyles, RADII} from '../../theme';
import type {Lot} from '../../types/entities';
import type {RootNavigation} from '../../types/navigation';
import {joinDetails} from '../../utils/joinDetails';

interface SavedLotSummaryProps {
  savedLot: Lot;
  onNextLot(): void;
}

export function SavedLotSummary({savedLot, onNextLot}: SavedLotSummaryProps) {
  const {t} = useTranslation(['intake', 'lots', 'common']);
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const isCompactHeight = useIsCompactHeight();
  const {formatKilograms} = useFormatters();
  const {printLotSlip, shareLotSlip} = usePrinting();
  const lot = useLotDetail(savedLot.id).data?.lot ?? savedLot;
  const customer = useCustomerDetail(lot.customerId).data?.customer;

  return (
    <FormScreen
      title={t('saved.title')}
      actions={
        <>
          <Button
            variant="tonal"
            icon="printer-outline"
            label={t('lots:actions.printSlip')}
            onPress={() => printLotSlip(lot.id)}
          />
          <Button icon="plus" label={t('saved.nextLot')} onPress={onNextLot} />
        </>
      }>
      <Card style={[styles.card, !isCompactHeight && styles.tallCard]}>
        {!isCompactHeight && (
          <IconBadge name="check" tone="success" size={72} />
        )}
        <View style={styles.codeBox}>
          <Text variant="label" color="accent" align="center">
            {t('saved.instruction')}
          </Text>
          {/* A late response of the server must not change the code that is being written. */}
          <Text
            role="heading"
            variant="display"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
            style={styles.code}>
            {savedLot.code}
          </Text>
        </View>
        <View style={styles.details}>
          <Text variant="title" align="center" numberOfLines={2}>
            {customer?.name}
          </Text>
          <Text variant="bodyLarge" color="secondaryText" align="center">
            {joinDetails(
              formatKilograms(lot.rawGrams),
              lot.bagCount !== null &&
                t('lots:figures.bagCount', {count: lot.bagCount}),
            )}
          </Text>
        </View>
        <View style={styles.links}>
          <Button
            variant="outline"
            icon="sack"
            label={t('saved.viewLot')}
            onPress={() => navigation.replace('LotDetail', {lotId: lot.id})}
          />
          <Button
            variant="outline"
            icon="pencil-outline"
            label={t('common:actions.edit')}
            onPress={() => navigation.navigate('EditLot', {lotId: lot.id})}
          />
          <Button
            variant="outline"
            icon="share-variant-outline"
            label={t('lots:actions.shareSlip')}
            onPress={() => shareLotSlip(lot.id)}
          />
        </View>
        {customer && <MessageConsequence customer={customer} />}
      </Card>
    </FormScreen>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  card: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  tallCard: {gap: spacing.xl},
  codeBox: {
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.accentTint,
  },
  code: {fontSize: 46, lineHeight: 60},
  details: {alignSelf: 'stretch'},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
}));
