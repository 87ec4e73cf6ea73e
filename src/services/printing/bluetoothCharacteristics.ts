import type {BluetoothCharacteristic} from '../../types/printerTransports';

function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

/** The service and write characteristic of known ESC/POS printers, in order of preference. */
const KNOWN_UUID_PAIRS = [
  [expandUuid('18f0'), expandUuid('2af1')],
  [
    '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    '49535343-8841-43f4-a8d4-ecbe34729bb3',
  ],
  [
    'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  ],
  [expandUuid('ff00'), expandUuid('ff02')],
  [expandUuid('ffe0'), expandUuid('ffe1')],
];

/** 18xx is the range of the standard services; ae30 is a print service that is not ESC/POS. */
const EXCLUDED_SERVICE_PATTERN = new RegExp(expandUuid('(18..|ae30)'));

/** Prefers a known printer characteristic, then any writable one of a vendor service. */
export function findWriteCharacteristic(
  characteristics: BluetoothCharacteristic[],
): BluetoothCharacteristic | undefined {
  const candidates = characteristics.filter(item => item.writeMode !== null);
  const [knownCharacteristic] = KNOWN_UUID_PAIRS.flatMap(
    ([serviceUuid, uuid]) =>
      candidates.filter(
        item => item.serviceUuid === serviceUuid && item.uuid === uuid,
      ),
  );
  return (
    knownCharacteristic ??
    candidates.find(item => !EXCLUDED_SERVICE_PATTERN.test(item.serviceUuid))
  );
}

/** A printer sends its status replies in the service that it receives jobs in. */
export function findStatusCharacteristic(
  characteristics: BluetoothCharacteristic[],
  serviceUuid: string,
): BluetoothCharacteristic | undefined {
  return characteristics.find(
    item => item.serviceUuid === serviceUuid && item.isNotifiable,
  );
}
