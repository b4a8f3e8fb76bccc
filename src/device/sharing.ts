import Share from 'react-native-share';
import type {Sharing} from '../context/deviceTypes';
import {writeCacheFile} from './files';

export const sharing: Sharing = {
  async shareFile({fileName, contentType, base64}) {
    // With a data URL, each platform derives a different file name and extension.
    const url = await writeCacheFile(fileName, base64);
    await Share.open({url, type: contentType, failOnCancel: false});
  },

  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
};
