import { writeFileSync } from 'node:fs';

import { buildRules } from './build-rules';

writeFileSync('firestore.rules', buildRules());
