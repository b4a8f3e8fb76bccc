import {limits} from '@foyer/contract';
import sharp from 'sharp';
import {createTestImage} from '../support/scenarios';
import {expect, test} from '../support/serverTest';

const getStatus = async (client, key) =>
  (await client.sendRequest('getMedia', {key})).status;

test('an uploaded photo loses its GPS data', async ({server}) => {
  const user = await server.createUser();
  const photo = await createTestImage()
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}})
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();

  const key = await user.uploadPhoto(photo);

  expect(
    (await sharp(await user.call('getMedia', {key})).metadata()).exif,
  ).toBeUndefined();
});

test('a large photo is served at 1,600 pixels and as a thumbnail', async ({
  server,
}) => {
  const user = await server.createUser();

  const key = await user.uploadPhoto(
    await createTestImage(3200, 1600).png().toBuffer(),
  );

  for (const [size, width] of [
    ['full', 1600],
    ['thumbnail', 320],
  ]) {
    expect(
      await sharp(await user.call('getMedia', {key, size})).metadata(),
    ).toMatchObject({format: 'jpeg', width});
  }
});

const refusedUploads = {
  'a text file': [() => Buffer.from('hello'), '400 invalid_image'],
  'an empty file': [() => Buffer.alloc(0), '400 invalid_image'],
  'an SVG': [
    () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    '400 invalid_image',
  ],
  'a file over 2 MB': [
    () => Buffer.alloc(limits.photoBytes + 1),
    '413 too_large: A photo can be at most 2 MB',
  ],
  'an image of 36 megapixels': [
    () => createTestImage(6000, 6000).png().toBuffer(),
    '413 too_large: That image is 6000 × 6000',
  ],
};

for (const [description, [createFile, expectedError]] of Object.entries(
  refusedUploads,
)) {
  test(`${description} is refused`, async ({server}) => {
    const user = await server.createUser();

    await expect(user.uploadPhoto(await createFile())).rejects.toThrow(
      expectedError,
    );
  });
}

test('only the two people in a conversation can load its photo', async ({
  server,
}) => {
  const [sender, recipient, stranger] = await server.createUsers(3);
  const photoKey = await sender.uploadPhoto(
    await createTestImage().jpeg().toBuffer(),
  );

  await sender.call('sendMessage', {recipientId: recipient.id, photoKey});

  const clients = [sender, recipient, stranger, await server.createEditor()];
  expect(
    await Promise.all(clients.map(client => getStatus(client, photoKey))),
  ).toEqual([200, 200, 404, 404]);
});

test('a head shot is hidden together with its owner', async ({server}) => {
  const [owner, viewer] = await server.createUsers(2);
  const photoKey = await owner.uploadPhoto(
    await createTestImage().jpeg().toBuffer(),
  );
  await owner.call('updateMe', {photoKey});
  expect(await getStatus(viewer, photoKey)).toBe(200);

  await owner.call('updateMe', {inDirectory: false});

  expect(await getStatus(viewer, photoKey)).toBe(404);
});

test('someone else’s photo cannot be used in a message or as a head shot', async ({
  server,
}) => {
  const [owner, other] = await server.createUsers(2);
  const photoKey = await owner.uploadPhoto(
    await createTestImage().jpeg().toBuffer(),
  );
  await other.call('sendMessage', {recipientId: owner.id, text: 'Hello'});

  await expect(
    other.call('sendMessage', {recipientId: owner.id, photoKey}),
  ).rejects.toThrow('400');
  await expect(other.call('updateMe', {photoKey})).rejects.toThrow('400');
});
