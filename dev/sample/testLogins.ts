export const testLogins = {
  attendee: {
    label: 'Attendee',
    name: 'Maya Thornley',
    email: 'maya@example.com',
  },
  secondAttendee: {
    label: 'Second attendee',
    name: 'Idris Calloway',
    email: 'idris@example.com',
  },
  editor: {
    label: 'Editor',
    name: 'Elin Marchetti',
    email: 'editor@example.com',
  },
  sponsor: {
    label: 'Sponsor',
    name: 'Sam Adeyemi-Holt',
    email: 'sponsor@example.com',
  },
  newcomer: {
    label: 'First sign-in',
    name: 'Zoë O’Brien',
    email: 'zoe@example.com',
  },
};
