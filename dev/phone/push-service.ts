import type { PushService } from '@/lib/services/push-service';

export const push: PushService = {};
