import {defineRoute, runWrite, type Area} from '../../platform/http/route';
import {encodeImage} from '../../platform/images';
import {assertWithinPhotoQuota, getVisibleImage, insertMedia} from './media';

export function createMediaArea(): Area {
  return {
    routes: [
      defineRoute('uploadMedia', async call => {
        const {database, caller, upload} = call;
        await assertWithinPhotoQuota(database, caller.userId);
        // Encoding is slow, so it must not hold a database connection.
        const image = await encodeImage(upload, 'jpeg');
        return runWrite('uploadMedia', call, async transaction => ({
          key: await insertMedia(transaction, caller.userId, image),
        }));
      }),

      defineRoute('getMedia', async ({database, caller, input, now}) => {
        const {contentType, content} = await getVisibleImage(
          database,
          caller,
          input,
          now,
        );
        return (_request, response) => {
          response
            .set({
              'cache-control': 'private, max-age=86400',
              vary: 'authorization',
            })
            .type(contentType)
            .end(content);
        };
      }),
    ],
  };
}
