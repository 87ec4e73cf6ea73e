import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PressableCard, Span, StageChip, Text} from '../../components';
import {LotFigures} from '../../components/lots/LotFigures';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsCompactTextWidth} from '../../hooks/useIsCompactTextWidth';
import type {LotListItem} from '../../services/database/queries/lots';
import {makeStyles} from '../../theme';

interface LotRowProps {
  lot: LotListItem;
  onPress(lotId: string): void;
}

export const LotRow = memo(({lot, onPress}: LotRowProps) => {
  const {t} = useTranslation('messages');
  const styles = useStyles();
  const {formatCustomerName, formatRelativeTime} = useFormatters();
  const isChipStacked = useIsCompactTextWidth();
  return (
    <PressableCard onPress={() => onPress(lot.id)} style={styles.card}>
      <View>
        <View style={isChipStacked ? styles.titleColumn : styles.titleRow}>
          <Text
            variant="rowTitle"
            numberOfLines={2}
            style={!isChipStacked && styles.name}>
            {formatCustomerName(lot.customerName)}
          </Text>
          <StageChip stage={lot.stage} />
        </View>
        <Text variant="caption" color="secondaryText">
          {`${lot.code} · ${formatRelativeTime(lot.updatedAt)}`}
          {lot.isUndelivered && (
            <>
              {' · '}
              <Span color="error" weight="medium">
                {t('notDelivered')}
              </Span>
            </>
          )}
        </Text>
      </View>
      <LotFigures lot={lot} />
    </PressableCard>
  );
});

const useStyles = makeStyles(({spacing}) => ({
  card: {gap: spacing.sm, paddingVertical: spacing.md},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  titleColumn: {alignItems: 'flex-start', marginBottom: spacing.xs},
  name: {flex: 1},
}));
