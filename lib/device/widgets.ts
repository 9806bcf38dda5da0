import { Platform } from 'react-native';

import type * as Android from '@/widgets/android';
import type * as Ios from '@/widgets/ios';

import type { Widgets } from '../services/widgets';

/* eslint-disable @typescript-eslint/no-require-imports -- each library loads only on its own platform */
export const widgets: Widgets =
  Platform.OS === 'ios'
    ? (require('@/widgets/ios') as typeof Ios).iosWidgets
    : (require('@/widgets/android') as typeof Android).androidWidgets;
