import {endpoints} from '@foyer/contract';
import type {LocalPhoto} from '../context/deviceTypes';
import {baseApi, type ThunkExtra} from './baseApi';
import type {Failure, Result} from './failure';

const missingPhotoFailure: Failure = {
  code: 'invalid_image',
  message: 'The photo is no longer on this phone.',
  isTransient: false,
};

export async function uploadPhoto(
  {http, services}: ThunkExtra,
  photo: LocalPhoto,
  idempotencyKey?: string,
): Promise<Result<{key: string}>> {
  const form = new FormData();
  try {
    await services.photoPicker.appendPhoto(
      form,
      endpoints.uploadMedia.uploadField,
      photo,
    );
  } catch {
    return {error: missingPhotoFailure};
  }
  return http.sendRequest('uploadMedia', undefined, {form, idempotencyKey});
}

const mediaApi = baseApi.injectEndpoints({
  endpoints: build => ({
    uploadPhoto: build.mutation({
      queryFn: (photo: LocalPhoto, api) =>
        uploadPhoto(api.extra as ThunkExtra, photo),
    }),
  }),
});

export const {useUploadPhotoMutation} = mediaApi;
