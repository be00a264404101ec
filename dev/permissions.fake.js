/** Every permission is granted until `controls.setStatus` changes it. */
export function createFakePermissions() {
  const statusByName = {
    camera: 'granted',
    photoLibrary: 'granted',
    bluetooth: 'granted',
  };
  let openSettingsCount = 0;

  return {
    checkPermission: async name => statusByName[name],
    async requestPermission(name) {
      if (statusByName[name] === 'undetermined') {
        statusByName[name] = 'granted';
      }
      return statusByName[name];
    },
    async openSettings() {
      openSettingsCount += 1;
    },
    controls: {
      getStatus: name => statusByName[name],
      setStatus(name, status) {
        statusByName[name] = status;
      },
      getOpenSettingsCount: () => openSettingsCount,
    },
  };
}
