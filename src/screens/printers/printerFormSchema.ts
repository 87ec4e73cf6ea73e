import type {TFunction} from 'i18next';
import type {Control} from 'react-hook-form';
import {z} from 'zod/v3';
import {
  DEFAULT_PRINTER_PORT,
  parsePort,
  parsePrinterAddress,
} from '../../domain/printerAddress';
import {normalizeText} from '../../domain/text';
import type {
  Printer,
  PrinterEndpoint,
  PrinterSettings,
} from '../../types/printers';

const valuesSchema = z.object({
  id: z.string(),
  kind: z.enum(['wifi', 'bluetooth']),
  address: z.string(),
  port: z.string(),
  device: z.object({id: z.string(), name: z.string().nullable()}).nullable(),
  name: z.string(),
  widthMm: z.union([z.literal(58), z.literal(80)]),
});

export type PrinterFormValues = z.infer<typeof valuesSchema>;
export type PrinterFormControl = Control<
  PrinterFormValues,
  unknown,
  PrinterSettings
>;

interface EndpointIssue {
  field: keyof PrinterFormValues;
  messageKey:
    'addressInvalid' | 'portInvalid' | 'portConflict' | 'deviceRequired';
}

function parseWifiEndpoint(
  values: PrinterFormValues,
): PrinterEndpoint | EndpointIssue {
  const host = parsePrinterAddress(values.address);
  if (host === null) {
    return {field: 'address', messageKey: 'addressInvalid'};
  }
  const port =
    values.port.trim() === '' ? DEFAULT_PRINTER_PORT : parsePort(values.port);
  if (port === null) {
    return {field: 'port', messageKey: 'portInvalid'};
  }
  // A port in the address overrides the prefilled one, but not one that the user typed.
  if (
    host.port !== null &&
    host.port !== port &&
    port !== DEFAULT_PRINTER_PORT
  ) {
    return {field: 'port', messageKey: 'portConflict'};
  }
  return {kind: 'wifi', address: host.address, port: host.port ?? port};
}

function parseEndpoint(
  values: PrinterFormValues,
): PrinterEndpoint | EndpointIssue {
  if (values.kind === 'wifi') {
    return parseWifiEndpoint(values);
  }
  return values.device
    ? {kind: 'bluetooth', address: values.device.id}
    : {field: 'device', messageKey: 'deviceRequired'};
}

export function createPrinterFormSchema(t: TFunction<'printing'>) {
  return valuesSchema.transform((values, context): PrinterSettings => {
    const endpoint = parseEndpoint(values);
    if ('messageKey' in endpoint) {
      context.addIssue({
        code: 'custom',
        path: [endpoint.field],
        message: t(`form.${endpoint.messageKey}`),
      });
      return z.NEVER;
    }
    const {id, kind, device, widthMm} = values;
    const deviceName = kind === 'bluetooth' ? device?.name : null;
    const name =
      normalizeText(values.name) ||
      deviceName ||
      t('form.defaultName', {kind: t(`kinds.${kind}`)});
    return {...endpoint, id, name, widthMm};
  });
}

export function getInitialValues(
  printer: Printer | undefined,
  newId: string,
): PrinterFormValues {
  const isWifi = printer?.kind === 'wifi';
  return {
    id: printer?.id ?? newId,
    kind: printer?.kind ?? 'wifi',
    address: isWifi ? printer.address : '',
    port: String(isWifi ? printer.port : DEFAULT_PRINTER_PORT),
    device:
      printer?.kind === 'bluetooth' ? {id: printer.address, name: null} : null,
    name: printer?.name ?? '',
    // A 58 mm layout is readable on both widths.
    widthMm: printer?.widthMm ?? 58,
  };
}
