import {
  createCenteredText,
  createRow,
  DIVIDER,
  type PrintDocument,
} from './blocks';
import {buildFooter, buildHeader, type DocumentContext} from './sections';

/** Uses each feature that the other documents need: large text, the full width and a raster. */
export function buildTestPage(context: DocumentContext): PrintDocument {
  const {t} = context;
  return [
    ...buildHeader(context, t('testPage.title')),
    createCenteredText(t('testPage.ready'), 'large'),
    DIVIDER,
    createRow(t('testPage.leftEdge'), t('testPage.rightEdge'), 'bold'),
    createCenteredText(t('testPage.widthHint')),
    {kind: 'qrCode', content: 'Elakka'},
    ...buildFooter(context),
  ];
}
