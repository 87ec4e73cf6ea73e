import {fromByteArray, toByteArray} from 'base64-js';
import {PermissionsAndroid, Platform} from 'react-native';
import {
  BleErrorCode,
  BleManager,
  State,
  type BleError,
  type Characteristic,
  type Device,
  type Subscription,
} from 'react-native-ble-plx';
import type {
  BluetoothAvailability,
  BluetoothCharacteristic,
  BluetoothClient,
  BluetoothConnection,
} from '../types/printerTransports';

// `Unknown` and `Resetting` are absent: another state always follows them.
const AVAILABILITY_BY_STATE: Partial<Record<State, BluetoothAvailability>> = {
  [State.PoweredOn]: 'available',
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

const ANDROID_12_API_LEVEL = 31;

async function requestAndroidPermissions(apiLevel: number): Promise<boolean> {
  const {PERMISSIONS, RESULTS} = PermissionsAndroid;
  const permissions =
    apiLevel >= ANDROID_12_API_LEVEL
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every(name => results[name] === RESULTS.GRANTED);
}

/** On iOS the state is `Unknown` until the user answers the permission prompt. */
function waitForAvailability(
  manager: BleManager,
): Promise<BluetoothAvailability> {
  return new Promise(resolve => {
    const subscription = manager.onStateChange(state => {
      const availability = AVAILABILITY_BY_STATE[state];
      if (availability) {
        subscription.remove();
        resolve(availability);
      }
    }, true);
  });
}

function getWriteMode(
  characteristic: Characteristic,
): BluetoothCharacteristic['writeMode'] {
  if (characteristic.isWritableWithResponse) {
    return 'withResponse';
  }
  return characteristic.isWritableWithoutResponse ? 'withoutResponse' : null;
}

/** Adds each notification subscription to `subscriptions`, for removal at close. */
function wrapCharacteristic(
  characteristic: Characteristic,
  subscriptions: Subscription[],
): BluetoothCharacteristic {
  return {
    serviceUuid: characteristic.serviceUUID,
    uuid: characteristic.uuid,
    writeMode: getWriteMode(characteristic),
    isNotifiable: characteristic.isNotifiable || characteristic.isIndicatable,
    async writeBytes(bytes) {
      const value = fromByteArray(bytes);
      await (characteristic.isWritableWithResponse
        ? characteristic.writeWithResponse(value)
        : characteristic.writeWithoutResponse(value));
    },
    subscribeToData(listener) {
      // A monitor error is equivalent to a printer that sends no status.
      const subscription = characteristic.monitor((_error, update) => {
        if (update?.value) {
          listener(toByteArray(update.value));
        }
      });
      subscriptions.push(subscription);
    },
  };
}

function wrapDevice(
  device: Device,
  onDisconnect: () => void,
): BluetoothConnection {
  const subscriptions = [device.onDisconnected(() => onDisconnect())];
  return {
    requestMtu: async mtu => (await device.requestMTU(mtu)).mtu,
    async discoverCharacteristics() {
      await device.discoverAllServicesAndCharacteristics();
      const services = await device.services();
      const characteristicsByService = await Promise.all(
        services.map(service => service.characteristics()),
      );
      return characteristicsByService
        .flat()
        .map(item => wrapCharacteristic(item, subscriptions));
    },
    async close() {
      subscriptions.forEach(subscription => subscription.remove());
      // `cancelConnection` rejects if the device has already disconnected.
      await device.cancelConnection().catch(() => undefined);
    },
  };
}

export function createBluetoothClient(): BluetoothClient {
  let manager: BleManager | undefined;

  // Constructing the manager shows the iOS permission prompt, so it waits for the first use.
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  return {
    async requestAccess() {
      if (
        Platform.OS === 'android' &&
        !(await requestAndroidPermissions(Platform.Version))
      ) {
        return 'denied';
      }
      return waitForAvailability(getManager());
    },

    startScan({onDevice, onFailure}) {
      function reportError({errorCode}: BleError) {
        onFailure(
          errorCode === BleErrorCode.LocationServicesDisabled
            ? 'locationOff'
            : 'scanFailed',
        );
      }
      // No service filter: many printers do not advertise their print service.
      getManager()
        .startDeviceScan(null, null, (error, device) => {
          if (error) {
            reportError(error);
          } else if (device) {
            onDevice({id: device.id, name: device.localName ?? device.name});
          }
        })
        .catch(reportError);
      return () => {
        getManager().stopDeviceScan().catch(console.warn);
      };
    },

    async connect({deviceId, timeoutMs, onDisconnect}) {
      const device = await getManager().connectToDevice(deviceId, {
        timeout: timeoutMs,
      });
      return wrapDevice(device, onDisconnect);
    },
  };
}
