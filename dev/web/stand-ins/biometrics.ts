import type { Biometrics } from '@/lib/services/biometrics';

export const biometrics: Biometrics = {};
