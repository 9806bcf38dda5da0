import { deployedProject } from '@/lib/device/deployment';
import { phoneServices } from '@/lib/device/services';
import { start } from '@/start';

import { crashes } from '../crash-log';
import { emulatedProject } from './emulated-project';
import { media } from './media-store';
import { push } from './push-service';

const project = process.env.EXPO_PUBLIC_FIREBASE_PROJECT ? deployedProject() : emulatedProject();

start({ ...phoneServices, ...project, push, media, crashes });
