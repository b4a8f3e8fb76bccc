import type {Logger} from 'pino';
import type {Clock} from './clock';
import type {Database} from './database';
import type {LanguageModel} from './languageModel';
import type {Mailer} from './mailer';
import type {WalletCredentials} from './walletCredentials';

/** What an entry point hands to the server. An absent optional member turns its feature off. */
export type ServerServices = {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  publicUrl: string;
  openers?: {model: LanguageModel; concurrency: number};
  wallet?: WalletCredentials;
  feedSecret?: string;
};

export type ServerContext = ServerServices & {database: Database};
