import 'tsx/cjs';

import path from 'node:path';
import { pathToFileURL } from 'node:url';

import config, { withGradleProperty } from '../../app.config';

const notifee = path.dirname(require.resolve('@notifee/react-native/package.json'));

/** Expo's Gradle run looks for notifee's core before notifee has said where it lies. */
const repositories = [{ url: pathToFileURL(path.join(notifee, 'android/libs')).href }];

export default withGradleProperty({ ...config, name: 'Dayward Dev' }, [
  'android.extraMavenRepos',
  JSON.stringify(repositories),
]);
