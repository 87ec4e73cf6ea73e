import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Button} from '../../components';
import {TEMPLATE_VARIABLES} from '../../domain/templates';
import {makeStyles, SIZES} from '../../theme';

/** One scrolling line, so that the preview stays visible above the keyboard. */
export function VariablePills({
  onInsert,
}: {
  onInsert(placeholder: string): void;
}) {
  const {t} = useTranslation('settings');
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {TEMPLATE_VARIABLES.map(variable => {
        const label = t(`template.variables.${variable}`);
        return (
          <Button
            key={variable}
            variant="outline"
            icon="plus"
            label={label}
            accessibleName={t('template.insertVariable', {variable: label})}
            onPress={() => onInsert(`{${variable}}`)}
          />
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  scrollView: {
    marginHorizontal: -spacing.lg,
    marginVertical: (SIZES.pill - SIZES.touchTarget) / 2,
  },
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
}));
