import { AppError } from '@/domain/app-error';
import { isUndecided } from '@/domain/drafts/approval';
import type { RewriteStyle } from '@/types/draft';

import { askModel } from '../model/client';
import { isWithheld } from '../model/private-mail';
import type { UserScope } from '../records/user-scope';
import { withoutSignature, withSignature } from './signature';
import { rewriteTask } from './tasks';

/** Another wording of a draft's text. The app applies it as an edit, which can be undone. */
export async function rewriteDraft(
  user: UserScope,
  id: string,
  style: RewriteStyle,
): Promise<string> {
  const draft = await user.require('drafts', id);
  if (!isUndecided(draft)) throw new AppError('drafts.errors.decided');
  if (await isWithheld(user, { collection: 'drafts', id }))
    throw new AppError('drafts.errors.private');
  const body = withoutSignature(draft.body, user.profile);
  if (!body) throw new AppError('drafts.errors.empty');
  const rewritten = await askModel(user, rewriteTask({ style, body, language: draft.language }));
  const wasSigned = body !== draft.body.trim();
  return wasSigned ? withSignature(rewritten.body, user.profile) : rewritten.body;
}
