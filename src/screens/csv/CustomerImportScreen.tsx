import {useTranslation} from 'react-i18next';
import {Button, NestedHeader, Screen} from '../../components';
import {getCountOptions} from '../../domain/numberFormatting';
import type {ScreenProps} from '../../types/navigation';
import {ImportGuide} from './ImportGuide';
import {ImportProgress} from './ImportProgress';
import {ImportSummary} from './ImportSummary';
import {PreviewList} from './PreviewList';
import {useCustomerImport} from './useCustomerImport';

export function CustomerImportScreen({
  navigation,
}: ScreenProps<'CustomerImport'>) {
  const {t} = useTranslation(['csv', 'common']);
  const {preview, progress, selection, save} = useCustomerImport();
  const header = <NestedHeader title={t('import.title')} />;

  if (progress !== null) {
    return (
      <Screen header={header}>
        <ImportProgress
          title={t(selection.isPending ? 'import.reading' : 'import.importing')}
          fraction={progress}
        />
      </Screen>
    );
  }

  if (!preview) {
    return (
      <Screen
        header={header}
        actions={
          <Button
            icon="file-upload-outline"
            label={t('import.chooseFile')}
            isBusy={selection.isPending}
            onPress={selection.mutate}
          />
        }>
        <ImportGuide error={selection.error} />
      </Screen>
    );
  }

  if (save.isSuccess) {
    return (
      <Screen
        header={header}
        actions={
          <Button
            label={t('common:actions.done')}
            onPress={navigation.goBack}
          />
        }>
        <ImportSummary
          result={save.data}
          invalidRowCount={preview.invalidRows.length}
        />
      </Screen>
    );
  }

  const hasNewRows = preview.newRows.length > 0;
  const chooseAnotherFileAction = {
    icon: 'file-replace-outline',
    label: t('import.chooseAnotherFile'),
    isDisabled: selection.isPending,
    onPress: selection.mutate,
  } as const;
  return (
    <Screen
      header={
        <NestedHeader
          title={t('import.title')}
          subtitle={preview.fileName}
          actions={[hasNewRows && chooseAnotherFileAction]}
        />
      }
      error={save.error}
      actions={
        hasNewRows ? (
          <Button
            label={t('import.submit', getCountOptions(preview.newRows.length))}
            onPress={() => save.mutate(preview.newRows)}
          />
        ) : (
          <Button {...chooseAnotherFileAction} />
        )
      }>
      <PreviewList preview={preview} />
    </Screen>
  );
}
