import type {PlayableQuiz, ProfileFields} from '@foyer/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type QuizProgress = {quiz: PlayableQuiz; answers: number[]};

/** What only this phone knows about the account. */
type AccountState = {
  /** The account that this slice and the outbox belong to. */
  ownerId: string | null;
  /** Unsent text, by the id of the recipient or session. */
  drafts: Record<string, string>;
  onboardingProfile: ProfileFields | null;
  quizProgressById: Record<string, QuizProgress>;
  /** The event date for which arrival has been detected. */
  arrivalDate: string | null;
  /** Sponsor messages up to this sequence have had their banner. */
  dismissedSponsorSequence: number;
  /** Scans of the user's ticket up to this ISO time have had their banner. */
  dismissedScanTime: string;
  editorStageId: string | null;
};

const initialState: AccountState = {
  ownerId: null,
  drafts: {},
  onboardingProfile: null,
  quizProgressById: {},
  arrivalDate: null,
  dismissedSponsorSequence: 0,
  dismissedScanTime: '',
  editorStageId: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    resetAccountData: (
      _state,
      {payload: ownerId}: PayloadAction<string | null>,
    ) => ({...initialState, ownerId}),
    saveDraft(
      state,
      {payload: {key, text}}: PayloadAction<{key: string; text: string}>,
    ) {
      state.drafts[key] = text;
    },
    saveQuizProgress(state, {payload: progress}: PayloadAction<QuizProgress>) {
      state.quizProgressById[progress.quiz.id] = progress;
    },
    selectEditorStage(state, {payload: stageId}: PayloadAction<string>) {
      state.editorStageId = stageId;
    },
    dismissScans(state, {payload: time}: PayloadAction<string>) {
      state.dismissedScanTime = time;
    },
    saveOnboardingProfile(
      state,
      {payload: profile}: PayloadAction<ProfileFields>,
    ) {
      state.onboardingProfile = profile;
    },
    recordArrival(state, {payload: date}: PayloadAction<string>) {
      state.arrivalDate = date;
    },
    dismissSponsorMessages(state, {payload: sequence}: PayloadAction<number>) {
      state.dismissedSponsorSequence = sequence;
    },
  },
});

export const {
  resetAccountData,
  saveOnboardingProfile,
  dismissScans,
  selectEditorStage,
  saveDraft,
  saveQuizProgress,
  recordArrival,
  dismissSponsorMessages,
} = accountSlice.actions;
