import { prepareMeetings } from '@/backend/meetings/jobs';
import type { UserScope } from '@/backend/records/user-scope';

export async function addSample(user: UserScope): Promise<void> {
  await prepareMeetings(user);
}
