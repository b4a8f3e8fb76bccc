import Papa from 'papaparse';
import {prepareEndpointCalls} from '../support/endpointCalls';
import {createTestQuiz, createTestSlot} from '../support/scenarios';
import {expect, test} from '../support/serverTest';

async function exportLeadRows(sponsor) {
  return Papa.parse(
    Buffer.from(
      (await sponsor.call('exportLeads')).base64,
      'base64',
    ).toString(),
    {header: true},
  ).data;
}

async function playQuiz(user, quiz, answers) {
  await user.call('startQuiz', quiz);
  return user.call('submitQuiz', {id: quiz.id, answers});
}

test('naming a sponsor as one’s company gives no access', async ({server}) => {
  await server.createSponsor('Quillon');

  await expect(
    (await server.createUser({company: 'Quillon'})).call('listLeads'),
  ).rejects.toThrow('403');
});

test('a sponsor cannot reach another sponsor’s leads, slots or quiz', async ({
  server,
}) => {
  const [sponsor, rival] = [
    await server.createSponsor('One'),
    await server.createSponsor('Two'),
  ];
  const lead = await sponsor.call(
    'scanVisitor',
    (await server.createUser()).ticket,
  );
  await createTestQuiz(sponsor);

  expect(await rival.listItems('listLeads')).toEqual([]);
  expect(await rival.call('getMyQuiz')).toEqual({quiz: null});
  await expect(
    rival.call('updateLead', {id: lead.id, note: 'Ours'}),
  ).rejects.toThrow('404');
  await expect(
    rival.call('removeSlot', await createTestSlot(sponsor)),
  ).rejects.toThrow('404');
});

test('colleagues share leads and notes', async ({server}) => {
  const sponsor = await server.createSponsor();
  const colleague = await server.createUser({
    role: 'sponsor',
    sponsorId: sponsor.sponsorId,
  });
  const {id} = await sponsor.call(
    'scanVisitor',
    (await server.createUser()).ticket,
  );

  await sponsor.call('updateLead', {id, note: 'Call on Monday'});

  expect(await colleague.listItems('listLeads')).toMatchObject([
    {note: 'Call on Monday', email: null},
  ]);
});

test('a hidden lead cannot be viewed or messaged by the sponsor', async ({
  server,
}) => {
  const [sponsor, visitor] = [
    await server.createSponsor(),
    await server.createUser({inDirectory: false}),
  ];

  await visitor.call('bookSlot', await createTestSlot(sponsor));

  await expect(sponsor.call('getProfile', {id: visitor.id})).rejects.toThrow(
    '404',
  );
  await expect(
    sponsor.call('sendMessage', {recipientId: visitor.id, text: 'Buy'}),
  ).rejects.toThrow('404');
});

test('viewing a sponsor and playing its quiz identifies nobody', async ({
  server,
}) => {
  const [sponsor, visitor] = [
    await server.createSponsor(),
    await server.createUser(),
  ];
  await visitor.call('listSponsors');
  await visitor.call('listSponsorSlots', {id: sponsor.sponsorId});

  await playQuiz(visitor, await createTestQuiz(sponsor), [1, 0]);

  expect([
    await sponsor.listItems('listLeads'),
    await exportLeadRows(sponsor),
  ]).toEqual([[], []]);
});

test('a withdrawn lead leaves the export, and a rescan does not bring it back', async ({
  server,
}) => {
  const [sponsor, visitor] = [
    await server.createSponsor(),
    await server.createUser(),
  ];
  await sponsor.call('scanVisitor', visitor.ticket, 'key');

  await visitor.call('setConsent', {
    sponsorId: sponsor.sponsorId,
    consent: 'withdrawn',
  });

  await expect(
    sponsor.call('scanVisitor', visitor.ticket, 'key'),
  ).rejects.toThrow('409 lead_withdrawn');
  expect(await exportLeadRows(sponsor)).toEqual([]);
});

test('the export neutralises formulas', async ({server}) => {
  const sponsor = await server.createSponsor();
  await sponsor.call(
    'scanVisitor',
    (
      await server.createUser({
        name: '=1+1\n+2',
        title: '@SUM(A1)',
        company: '-Zoë, "Ltd"',
      })
    ).ticket,
  );

  expect(await exportLeadRows(sponsor)).toMatchObject([
    {Name: "'=1+1\n+2", 'Job title': "'@SUM(A1)", Company: '\'-Zoë, "Ltd"'},
  ]);
});

test('a sponsor link must be http or https', async ({server}) => {
  const links = [{label: 'Site', url: 'file:///etc/passwd'}];

  await expect(
    (await server.createSponsor()).call('updateSponsor', {
      description: '',
      stand: '',
      links,
    }),
  ).rejects.toThrow('400');
});

test('no response to an attendee holds a quiz answer or the stand code', async ({
  server,
}) => {
  const {owner, calls} = await prepareEndpointCalls(server);

  for (const {name, request} of calls) {
    expect(
      JSON.stringify((await owner.sendRequest(name, request)).data),
      name,
    ).not.toMatch(/correctIndex|standCode/);
  }
});

test('a quiz cannot be submitted without its stand code', async ({server}) => {
  const {id} = await createTestQuiz(await server.createSponsor());

  await expect(
    (await server.createUser()).call('submitQuiz', {id, answers: [1, 0]}),
  ).rejects.toThrow('404');
});

test('deleting the account gives no second quiz attempt', async ({server}) => {
  const [quiz, user] = [
    await createTestQuiz(await server.createSponsor()),
    await server.createUser(),
  ];
  await playQuiz(user, quiz, [0, 1]);

  await user.call('deleteMe');

  await expect(
    playQuiz(await server.signIn(user.email), quiz, [1, 0]),
  ).rejects.toThrow('409 already_attempted');
});

test('questions freeze when the first attempt starts', async ({server}) => {
  const sponsor = await server.createSponsor();
  await (
    await server.createUser()
  ).call('startQuiz', await createTestQuiz(sponsor));

  await expect(createTestQuiz(sponsor)).rejects.toThrow('409 quiz_frozen');
});

test('the leaderboard sums scores, breaks ties by earliest finish and leaves out staff', async ({
  server,
}) => {
  const [first, second] = [
    await createTestQuiz(await server.createSponsor('One')),
    await createTestQuiz(await server.createSponsor('Two')),
  ];
  const [early, late, best] = await Promise.all(
    ['Early', 'Late', 'Best'].map(name => server.createUser({name})),
  );

  for (const user of [await server.createEditor(), early, late, best]) {
    await playQuiz(user, first, [1, 0]);
  }
  await playQuiz(best, second, [1, 1]);

  expect(await late.listItems('getLeaderboard')).toMatchObject([
    {name: 'Best', score: 3},
    {name: 'Early', score: 2},
    {name: 'Late', score: 2},
  ]);
});

test('a hidden player is named only to themselves and to editors', async ({
  server,
}) => {
  const player = await server.createUser({name: 'Shy', inDirectory: false});
  await playQuiz(
    player,
    await createTestQuiz(await server.createSponsor()),
    [1, 0],
  );

  const viewers = [
    player,
    await server.createEditor(),
    await server.createUser(),
  ];
  const names = await Promise.all(
    viewers.map(
      async viewer => (await viewer.listItems('getLeaderboard'))[0].name,
    ),
  );

  expect(names).toEqual(['Shy', 'Shy', 'Attendee']);
});

test('a player outside the top 50 gets their own rank', async ({server}) => {
  const quiz = await createTestQuiz(await server.createSponsor());
  const [lastPlayer, ...others] = await server.createUsers(52);
  await Promise.all(others.map(user => playQuiz(user, quiz, [1, 0])));
  await playQuiz(lastPlayer, quiz, [0, 0]);

  const {items, me} = await lastPlayer.call('getLeaderboard');

  expect([items.length, me.rank]).toEqual([50, 52]);
});
