import type { IconName } from '@/components/Icon';
import type { Formatter } from '@/domain/format';
import type { Translate } from '@/locales';
import type { Proposal } from '@/types/chat-action';

interface Description {
  icon: IconName;
  title: string;
  /** Everything that confirming would store. Empty lines are left out. */
  lines: (string | false)[];
}

export function describeProposal(proposal: Proposal, t: Translate, format: Formatter): Description {
  switch (proposal.kind) {
    case 'createCommitment': {
      const { direction, text, personName: name, dueAt } = proposal;
      return {
        icon: 'check-square',
        title: t('chat.action.createCommitment'),
        lines: [
          text,
          t(`chat.action.${direction}${name ? 'Person' : 'Anyone'}`, { name }),
          dueAt !== null && t('chat.action.due', { date: format.longDate(dueAt) }),
        ],
      };
    }
    case 'completeCommitment':
      return { icon: 'check', title: t('chat.action.completeCommitment'), lines: [proposal.text] };
    case 'draftMail':
      return {
        icon: 'send',
        title: t(`chat.action.draft.${proposal.isUpdate ? 'update' : proposal.reason}`),
        lines: [t('chat.action.to', { name: proposal.personName }), proposal.about],
      };
    case 'logContact':
      return {
        icon: proposal.contactId ? 'user-check' : 'user-plus',
        title: t(proposal.contactId ? 'chat.action.logContact' : 'chat.action.addContact'),
        lines: [t('chat.action.inTouch', { name: proposal.personName })],
      };
    case 'addFeed':
      return {
        icon: 'rss',
        title: t('chat.action.addFeed'),
        lines: [
          proposal.url ?? t('chat.action.currentEvents'),
          proposal.keywords.length > 0 &&
            t('chat.action.keywords', { keywords: proposal.keywords.join(', ') }),
        ],
      };
    case 'runScenario':
      return {
        icon: 'git-branch',
        title: t('chat.action.runScenario'),
        lines: [
          proposal.premise,
          [t(`scenarios.horizon.${proposal.horizon}`), ...proposal.factors].join(' · '),
        ],
      };
    case 'saveMemo':
      return {
        icon: 'edit-3',
        title: t('chat.action.saveMemo'),
        lines: [!proposal.body.startsWith(proposal.title) && proposal.title, proposal.body],
      };
  }
}
