/** The data that serverMain.ts creates and the whole-app test expects on screen. */
export const scenario = {
  attendeeName: 'Ada Quill',
  peerName: 'Bram Okafor',
  sessionTitle: 'Opening keynote',
  messageText: 'Shall we compare notes?',
  meetingPlace: 'Table 4',
};
