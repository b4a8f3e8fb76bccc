import type {Located} from '../diagnostics';
import type {TimeFields} from './sessionTimes';

/** A session as any programme format gives it, before validation. An absent text is ''. */
export type ProgrammeEntry = Located & {
  sourceId: string;
  stageName: string;
  title: string;
  description: string;
  speakers: string[];
  time: TimeFields;
  isCancelled: boolean;
};
