/** Every size and rate limit. Text lengths count Unicode code points. */
export const limits = {
  requestTimeoutMs: 10_000,
  requestBodyBytes: 256 * 1024,
  writesPerMinute: 600,
  filesPerMinute: 20,
  pageSize: 30,

  codeLength: 6,
  codeLifetimeMinutes: 15,
  codeRequestsPerLifetime: 5,
  wrongCodesBeforeLockout: 5,
  noTicketMailsPerAddressPerHour: 3,
  noTicketMailsPerHour: 300,

  nameLength: 120,
  bioLength: 500,
  interestCount: 10,
  interestLength: 60,
  linkLength: 500,
  noteLength: 500,

  photoPixels: 1600,
  photoBytes: 2 * 1024 * 1024,
  thumbnailPixels: 320,
  photosPerAccount: 200,

  sessionTitleLength: 300,
  descriptionLength: 10_000,
  speakerCount: 30,
  delayMinutes: 180,
  announcementLength: 500,
  reminderLeadMinutes: 10,

  questionLength: 280,
  pendingQuestionsPerSession: 5,
  optionCount: 8,
  optionLength: 100,

  messageLength: 2000,
  newConversationsPerHour: 30,
  openerRequestsPerHour: 20,
  openReportsPerAccount: 20,
  matchCount: 50,

  slotMinutes: 15,
  pendingMeetingRequests: 10,
  meetingRequestsPerHour: 60,

  sponsorDescriptionLength: 2000,
  sponsorLinkCount: 6,
  quizQuestionCount: 20,
  leaderboardSize: 50,

  doorPageSize: 2000,
  feedTicketCount: 500,

  socketsPerAccount: 10,
  socketFrameBytes: 1024,
} as const;
