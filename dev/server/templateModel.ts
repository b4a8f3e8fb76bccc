import type {Profile} from '@foyer/contract';
import type {LanguageModel} from '../../server/src/platform/languageModel';

/** Fills templates in place of a language model. */
export const templateModel: LanguageModel = {
  async generateJson({input}) {
    const {sender, recipient} = JSON.parse(input) as Record<
      'sender' | 'recipient',
      Profile
    >;
    const firstName = recipient.name.split(' ')[0];
    const topic =
      recipient.interests.find(interest =>
        sender.interests.includes(interest),
      ) ?? 'AI adoption';
    return {
      drafts: [
        `Hello ${firstName}, we are both interested in ${topic}. How far have you got with it?`,
        `Hi ${firstName}, which session has been most useful for ${recipient.company || 'you'} so far?`,
        `${firstName}, I would like to compare notes. Do you have ten minutes at the next break?`,
      ],
    };
  },
};
