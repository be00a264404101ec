/** Why a project cannot be opened, by the error code of `loadProject`. */
export const PROJECT_ERROR_MESSAGES = {
  missing: 'It is no longer on this device.',
  newerVersion:
    'It was saved by a newer version of Seamline. Update the app to open it.',
  unreadable:
    'Its saved data is damaged. It has been left as it is, and your other projects are not affected.',
  readFailed: "This device's storage could not be read.",
};
