import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {usePrintingContext} from '../context/PrintingContext';
import type {PrinterRepository} from '../services/printing/PrinterRepository';

const QUERY_KEY = ['printers'];

export function usePrinters() {
  const {service} = usePrintingContext();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => service.printers.listPrinters(),
  });
}

/** Runs `write`, then reloads `usePrinters`. */
export function usePrinterMutation<Input = void>(
  write: (printers: PrinterRepository, input: Input) => Promise<void>,
) {
  const {service} = usePrintingContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(service.printers, input),
    onSuccess: () => queryClient.invalidateQueries({queryKey: QUERY_KEY}),
  });
}
