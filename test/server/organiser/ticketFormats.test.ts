import {
  buildWorkbook,
  expect,
  listTickets,
  listValidEmails,
  test,
} from './organiserTest';

// In each export, the only valid ticket is Zoë's, with the barcode "code1".
const sellerExports = [
  {
    seller: 'Eventbrite',
    variant: 'classic report',
    lines: [
      'Order #,First Name,Last Name,Email,Attendee #,Barcode #,Attendee Status',
      '1,Zoë,Marsh,Zoe@Example.com,11,code1,Checked In',
      '1,Info Requested,Info Requested,Info Requested,12,code2,Attending',
      '2,Bo,Lund,bo@example.com,13,code3,Not Attending',
    ],
  },
  {
    seller: 'Eventbrite',
    variant: 'attendee report',
    lines: [
      'Order ID,Attendee first name,Attendee last name,Buyer email,Attendee email,Barcode number',
      '1,Zoë,Marsh,buyer@example.com,zoe@example.com,code1',
      'TOTALS,,,,,',
    ],
  },
  {
    seller: 'Tito',
    variant: 'export',
    lines: [
      'Ticket Full Name,Ticket Email,Void Status,Ticket Reference,Unique Ticket URL,Order Email',
      'Zoë Marsh,zoe@example.com,,AA-1,https://tickets.example/code1,buyer@example.com',
      ',,,AA-2,https://tickets.example/code2,buyer@example.com',
      'Bo Lund,bo@example.com,voided,AA-3,https://tickets.example/code3,buyer@example.com',
    ],
  },
  {
    seller: 'pretix',
    variant: 'order positions',
    lines: [
      'Order code,Position ID,Status,Email,Attendee name,Attendee email,Ticket secret,Blocked,Add-on to position ID',
      'AA,1,paid,buyer@example.com,Zoë Marsh,zoe@example.com,code1,,',
      'AA,2,paid,buyer@example.com,,,code2,,1',
      'BB,1,paid,bo@example.com,Bo Lund,,code3,Yes,',
      'CC,1,pending,cy@example.com,Cy Dunn,,code4,,',
    ],
  },
  {
    seller: 'Luma',
    variant: 'export',
    lines: [
      '\uFEFFguest_id,name,email,approval_status,qr_code_url',
      'g1,Zoë Marsh,zoe@example.com,approved,code1',
      'g2,Bo Lund,bo@example.com,undecided,code2',
    ],
  },
  {
    seller: 'Ticket Tailor',
    variant: 'export',
    lines: [
      'Name,Ticket code,Email address',
      'Zoë Marsh,code1,zoe@example.com',
    ],
  },
  {
    seller: 'Guest list',
    variant: 'with a payment column',
    lines: [
      'Name\tSurname\tE-mail\tBarcode\tStatus\tPaid',
      'Zoe\u0308\tMarsh\t zoe@example.com\tcode1\tRegistered\tYes',
      'Bo\tLund\tbo@example.com\tcode2\tRegistered\tNo',
    ],
  },
];

const expectedTicket = {
  email: 'zoe@example.com',
  name: 'Zoë Marsh',
  barcode: 'code1',
};

async function listValidTickets(database) {
  return (await listTickets(database)).filter(ticket => ticket.isValid);
}

for (const {seller, variant, lines} of sellerExports) {
  test(`reads tickets from ${seller} ${variant}`, async ({
    organiser,
    database,
  }) => {
    expect(await organiser.importFile('tickets', lines)).toContain(
      `${seller} tickets: 1 added`,
    );
    expect(await listValidTickets(database)).toMatchObject([expectedTicket]);
  });
}

test('reads tickets from a Hi.Events workbook', async ({
  organiser,
  database,
}) => {
  const workbook = await buildWorkbook({
    Attendees: [
      [
        'ID',
        'First Name',
        'Last Name',
        'Email',
        'Status',
        'Ticket ID',
        'Public ID',
      ],
      [1, 'Zoë', 'Marsh', 'zoe@example.com', 'ACTIVE', 5, 'code1'],
      [2, 'Bo', 'Lund', 'bo@example.com', 'CANCELLED', 5, 'code2'],
    ],
  });

  expect(await organiser.importFile('tickets', workbook)).toContain(
    'Hi.Events tickets: 1 added',
  );
  expect(await listValidTickets(database)).toMatchObject([expectedTicket]);
});

test('a pretix ticket with no attendee address belongs to the buyer', async ({
  organiser,
  database,
}) => {
  await organiser.importFile('tickets', [
    'Order code,Position ID,Email,Attendee email',
    'AA,1,buyer@example.com,',
  ]);

  expect(await listValidEmails(database)).toEqual(['buyer@example.com']);
});

for (const statuses of [
  ['paid', 'cancelled'],
  ['cancelled', 'paid'],
]) {
  test(`a ticket listed as ${statuses.join(' then ')} is valid`, async ({
    organiser,
    database,
  }) => {
    await organiser.importFile('tickets', [
      'ID,Email,Status',
      ...statuses.map(status => `1,zoe@example.com,${status}`),
    ]);

    expect(await listValidEmails(database)).toEqual(['zoe@example.com']);
  });
}

test('a file resaved by a spreadsheet changes no id or barcode', async ({
  organiser,
  database,
}) => {
  const header = 'Attendee #,Barcode #,Email';
  await organiser.importFile('tickets', [
    header,
    '4100200,7000000000000000000000001,zoe@example.com',
  ]);
  const tickets = await listTickets(database);

  const report = await organiser.importFile('tickets', [
    header,
    '"4,100,200",7.00000E+24,zoe@example.com',
  ]);

  expect(report).toContain('a spreadsheet has rounded it (1): row 2');
  expect(await listTickets(database)).toEqual(tickets);
});

test('a barcode that two tickets share is given to neither', async ({
  organiser,
  database,
}) => {
  await organiser.importFile('tickets', [
    'Email,Barcode',
    'zoe@example.com,n/a',
    'bo@example.com,n/a',
  ]);

  expect(await listTickets(database)).toMatchObject([
    {barcode: null},
    {barcode: null},
  ]);
});

for (const [fault, row, expectedMessage] of [
  ['an invalid address', '2,bo@example,paid', 'row 3: email: Enter a valid'],
  ['an unknown status', '2,bo@example.com,maybe', 'row 3: The status "maybe"'],
  ['a repeated id', '1,bo@example.com,paid', 'row 2, row 3: Different tickets'],
  ['a rounded id', '9.1E+24,bo@example.com,paid', 'row 3: A spreadsheet has'],
  ['an extra cell', '2,Lund, Bo,bo@example.com', 'row 3: It has 4 cells'],
  ['an unclosed quote', '2,"bo@example.com,paid', 'quotation mark in row 3'],
]) {
  test(`${fault} stops the whole import`, async ({organiser, database}) => {
    await expect(
      organiser.importFile('tickets', [
        'ID,Email,Status',
        '1,zoe@example.com,paid',
        row,
      ]),
    ).rejects.toThrow(expectedMessage);

    expect(await listTickets(database)).toEqual([]);
  });
}

test('an export that was cut off before a void status is refused', async ({
  organiser,
}) => {
  await expect(
    organiser.importFile('tickets', [
      'Ticket Email,Event,Void Status',
      'zoe@example.com,Test Su',
    ]),
  ).rejects.toThrow('row 2: It has fewer cells');
});
