import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, PillRow} from '../../components/controls/Button';
import {Card} from '../../components/display/Card';
import {ErrorNotice} from '../../components/display/Notice';
import {PrinterRow} from '../../components/printing/PrinterRow';
import {usePrintingContext} from '../../context/PrintingContext';
import {useToast} from '../../context/ToastContext';
import {usePrinterMutation} from '../../hooks/usePrinters';
import {makeStyles} from '../../theme';
import type {Printer} from '../../types/printers';

export function PrinterCard({
  printer,
  onEdit,
}: {
  printer: Printer;
  onEdit(): void;
}) {
  const {t} = useTranslation(['printing', 'common']);
  const styles = useStyles();
  const showToast = useToast();
  const {runJob} = usePrintingContext();
  const defaultMutation = usePrinterMutation(async printers => {
    await printers.setDefaultPrinter(printer.id);
    showToast(t('printers.madeDefault', {name: printer.name}));
  });

  return (
    <Card isFlush>
      <View role="group" aria-label={printer.name} style={styles.content}>
        <PrinterRow printer={printer} />
        <View style={styles.actions}>
          <PillRow>
            <Button
              variant="outline"
              icon="printer-check"
              label={t('actions.testPrint')}
              onPress={() => runJob({request: {kind: 'testPage'}, printer})}
            />
            <Button
              variant="outline"
              label={t('common:actions.edit')}
              onPress={onEdit}
            />
            {!printer.isDefault && (
              <Button
                variant="outline"
                label={t('actions.makeDefault')}
                onPress={defaultMutation.mutate}
              />
            )}
          </PillRow>
          <ErrorNotice error={defaultMutation.error} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  content: {paddingTop: spacing.xs, paddingBottom: spacing.lg},
  actions: {gap: spacing.md, paddingHorizontal: spacing.lg},
}));
