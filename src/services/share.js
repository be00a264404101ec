import Share from 'react-native-share';

export const share = {
  /**
   * Opens the system share sheet for the file at `uri`, which must be in the
   * cache directory. Resolves to false when the user dismisses the sheet.
   */
  async shareFile({ uri, mimeType, title }) {
    const result = await Share.open({
      url: uri,
      type: mimeType,
      title,
      subject: title,
      failOnCancel: false,
    });
    return result.success;
  },
};
