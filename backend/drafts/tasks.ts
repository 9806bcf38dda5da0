import { z } from 'zod';

import type { Manner, Wording } from '@/domain/drafts/template';
import type { Draft, RewriteStyle } from '@/types/draft';

import type { ModelTask } from '../model/client';

export interface DraftBrief extends Manner {
  purpose: Draft['why']['kind'];
  topic: string;
  /** What the user asked to have said. */
  wish: string;
  /** The due date, or the day of the last contact, in words. */
  date: string | null;
  today: string;
  senderName: string;
  recipientName: string;
  earlierMail: { from: 'sender' | 'other'; subject: string; text: string }[];
  facts: unknown;
}

export interface RewriteBrief extends Pick<Manner, 'language'> {
  style: RewriteStyle;
  body: string;
}

const PURPOSES: Record<DraftBrief['purpose'], string> = {
  reply: 'Answer the last mail of `earlierMail`. Agree to nothing that the sender has not decided.',
  reminder: 'The recipient promised `topic`, due on `date`. Ask politely where it stands.',
  update:
    'The sender promised `topic`, due on `date`, and has not delivered yet. Give a status update. Ask for nothing, and name no new date.',
  followup: 'Follow up on `topic`.',
  reconnect: 'They were last in touch on `date`. Get back in touch warmly and suggest catching up.',
};

const STYLES: Record<RewriteStyle, string> = {
  shorter: 'Make it clearly shorter.',
  warmer: 'Make it warmer and more personal.',
  firmer: 'Make it firmer and more direct, and keep it polite.',
};

const body = z.string().trim().min(1);

export function draftTask(brief: DraftBrief): ModelTask<Wording> {
  return {
    name: 'draft_mail',
    instructions: [
      'Write a short plain-text email, which its sender will review before it goes.',
      PURPOSES[brief.purpose],
      'Say what `wish` asks for, if anything. Use only what the data gives, and leave no placeholders.',
      '`facts` are private background: never quote them.',
      'Write in `language`, unless the earlier mail is in none of English, French and German: then use its language.',
      'Keep to `formality` (vous or tu, Sie or du) and to the tone of the earlier mail.',
      'Open with a greeting. End with a closing phrase and no name, since the signature is added later.',
    ].join('\n'),
    data: brief,
    answer: z.object({ subject: z.string(), body }),
  };
}

export function rewriteTask(brief: RewriteBrief): ModelTask<Pick<Wording, 'body'>> {
  return {
    name: 'rewrite_draft',
    instructions: `Rewrite the email in \`body\` as plain text. ${STYLES[brief.style]} Keep its language, form of address, facts and requests. Add no name or signature.`,
    data: brief,
    answer: z.object({ body }),
  };
}
