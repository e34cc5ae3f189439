import {encode as encodeBase64} from 'js-base64';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import type {ShareSheet} from '../deviceAdapters';

async function shareDataUri(
  url: string,
  type: string,
  baseName: string,
  extension: string,
): Promise<void> {
  // On Android the library appends the extension of `type` itself.
  const filename = Platform.OS === 'android' ? baseName : `${baseName}.${extension}`;
  await Share.open({url, type, filename, useInternalStorage: true, failOnCancel: false});
}

export const shareSheet: ShareSheet = {
  async shareLink(message, url) {
    await Share.open({message, url, failOnCancel: false});
  },
  shareImage: pngDataUri => shareDataUri(pngDataUri, 'image/png', 'duskreel-taste', 'png'),
  shareJsonFile: (baseName, json) =>
    shareDataUri(
      `data:application/json;base64,${encodeBase64(json)}`,
      'application/json',
      baseName,
      'json',
    ),
};
