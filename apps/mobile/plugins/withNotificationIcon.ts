import { cp } from 'node:fs/promises';
import path from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Installs the white-on-transparent status-bar icon. Notifee has no config plugin to do it. */
const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'assets/notification-icon.png'),
        path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/ic_notification.png'),
      );
      return modConfig;
    },
  ]);

export default withNotificationIcon;
