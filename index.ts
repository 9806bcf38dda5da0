import { deployedProject } from '@/lib/device/deployment';
import { phoneServices } from '@/lib/device/services';

import { start } from './start';

start({ ...phoneServices, ...deployedProject() });
