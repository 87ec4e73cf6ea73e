import {Skeleton} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles, SIZES} from '../../theme';
import {Card} from '../display/Card';

export function SkeletonState({cardCount = 4}: {cardCount?: number}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      aria-busy
      style={styles.container}>
      {Array.from({length: cardCount}, (_, index) => (
        <View key={index} aria-hidden>
          <Card>
            <Skeleton height={16} style={styles.title} />
            <Skeleton height={12} style={styles.subtitle} />
            <Skeleton height={32} />
          </Card>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  container: {
    flexShrink: 1,
    gap: SIZES.cardGap,
    padding: spacing.md,
    overflow: 'hidden',
  },
  title: {width: '55%'},
  subtitle: {width: '35%'},
}));
