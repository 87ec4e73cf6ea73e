import {useTranslation} from 'react-i18next';
import {EmptyState, PercentProgress, ScreenScrollView} from '../../components';

export function ImportProgress({
  title,
  fraction,
}: {
  title: string;
  fraction: number;
}) {
  const {t} = useTranslation('csv');
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="ledger"
        title={title}
        message={t('import.progressHint')}>
        <PercentProgress label={title} fraction={fraction} />
      </EmptyState>
    </ScreenScrollView>
  );
}
