// Lets this file import the app's TypeScript.
import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withGradleProperties,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { localeCodes, type Locale } from './constants/locales';
import { colors } from './constants/theme';
import { APP_SCHEME, widgetNames } from './constants/widgets';
import { translatorFor } from './locales';
import { version } from './package.json';

const identifier = process.env.APP_IDENTIFIER ?? 'app.dayward.mobile';
const english = translatorFor('en');

/** Absolute, because dev/phone builds from this config too. */
function asset(name: string): string {
  return path.join(__dirname, 'assets', name);
}

function permissionTexts(locale: Locale): Record<string, string> {
  const t = translatorFor(locale);
  return {
    NSFaceIDUsageDescription: t('privacy.permissions.faceId'),
    NSMicrophoneUsageDescription: t('privacy.permissions.microphone'),
    NSSpeechRecognitionUsageDescription: t('privacy.permissions.speech'),
    NSPhotoLibraryUsageDescription: t('privacy.permissions.photos'),
  };
}

/** What Android's widget picker shows. */
function widgetTexts(locale: Locale): Record<string, string> {
  const t = translatorFor(locale);
  return Object.fromEntries(
    widgetNames.flatMap((name) =>
      (['title', 'description'] as const).map((part) => [
        `widget_${name.toLowerCase()}_${part}`,
        t(`widgets.${name}.${part}`),
      ]),
    ),
  );
}

const withWidgetTitles: ConfigPlugin = (config) =>
  withStringsXml(config, (strings) => {
    const items = Object.entries(widgetTexts('en')).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    return {
      ...strings,
      modResults: AndroidConfig.Strings.setStringItem(items, strings.modResults),
    };
  });

export const withGradleProperty: ConfigPlugin<[string, string]> = (config, [name, value]) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      name,
      value,
    ),
  }));

const config: ExpoConfig = {
  name: 'Dayward',
  slug: 'dayward',
  version,
  scheme: APP_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.ground,
  icon: asset('icon.png'),
  locales: Object.fromEntries(
    localeCodes.map((locale) => [
      locale,
      { ios: permissionTexts(locale), android: widgetTexts(locale) },
    ]),
  ),
  ios: {
    bundleIdentifier: identifier,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...permissionTexts('en'),
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: identifier,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: asset('adaptive-icon.png'),
      monochromeImage: asset('adaptive-icon.png'),
      backgroundColor: colors.ground,
    },
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-asset',
    'expo-font',
    'expo-background-task',
    'expo-local-authentication',
    'expo-secure-store',
    'expo-speech-recognition',
    'expo-web-browser',
    ['expo-audio', { enableBackgroundPlayback: true }],
    ['expo-image-picker', { cameraPermission: false }],
    ['expo-localization', { supportedLocales: [...localeCodes] }],
    [
      'expo-splash-screen',
      { image: asset('splash.png'), imageWidth: 160, backgroundColor: colors.ground },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${identifier}.widgets`,
        groupIdentifier: `group.${identifier}`,
        widgets: widgetNames.map((name) => ({
          name,
          displayName: english(`widgets.${name}.title`),
          description: english(`widgets.${name}.description`),
          ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
        })),
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: widgetNames.map((name) => ({
          name,
          label: `@string/widget_${name.toLowerCase()}_title`,
          description: english(`widgets.${name}.description`),
          minWidth: '110dp',
          minHeight: '110dp',
          targetCellWidth: 2,
          targetCellHeight: 2,
          resizeMode: 'horizontal|vertical',
        })),
      },
    ],
  ],
};

// AsyncStorage stops at 6 MB on Android unless it is told otherwise.
export default withGradleProperty(withWidgetTitles(config), ['AsyncStorage_db_size_in_MB', '200']);
