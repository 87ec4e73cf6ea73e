import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import {Linking, Platform} from 'react-native';
import Share from 'react-native-share';
import type {ExternalApps} from '../types/platform';
import {convertPathToUri, joinPath} from './filePaths';
import {pickTextFile} from './textFilePicker';

async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch (error) {
    // iOS also rejects when the user cancels its confirmation prompt.
    const isCancelled =
      Platform.OS === 'ios' && (await Linking.canOpenURL(url));
    if (!isCancelled) {
      throw error;
    }
  }
}

export const externalApps: ExternalApps = {
  openDialer: phone => openUrl(`tel:${phone}`),

  composeSms(phone, text) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return openUrl(`sms:${phone}${separator}body=${encodeURIComponent(text)}`);
  },

  composeWhatsAppMessage(phone, text) {
    const digits = phone.replace(/\D/g, '');
    return openUrl(
      `whatsapp://send?phone=${digits}&text=${encodeURIComponent(text)}`,
    );
  },

  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },

  async shareCsvFile(fileName, text) {
    // The file stays in the cache, because the receiving app may read it after `open` resolves.
    const path = joinPath(CachesDirectoryPath, fileName);
    await writeFile(path, text, 'utf8');
    await Share.open({
      url: convertPathToUri(path),
      type: 'text/csv',
      failOnCancel: false,
    });
  },

  pickTextFile,
};
