import Share from 'react-native-share';
import {convertPathToUri} from './fileUri';

// By default, dismissing the sheet rejects.
const openSheet = options => Share.open({...options, failOnCancel: false});

export const createShareSheet = () => ({
  shareFile: async ({path, mimeType}) => {
    const {success} = await openSheet({
      url: convertPathToUri(path),
      type: mimeType,
    });
    return {isShared: success};
  },
  shareText: async message => {
    await openSheet({message});
  },
});
