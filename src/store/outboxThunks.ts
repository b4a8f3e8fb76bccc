import {noop} from 'es-toolkit';
import type {ThunkExtra} from '../api/baseApi';
import type {Result} from '../api/failure';
import {uploadPhoto} from '../api/media';
import {
  completeWrite,
  type OutboxItem,
  removeWrite,
  type SentWrite,
  setRefusal,
} from './outboxSlice';
import type {AppThunk} from './rootReducer';

export function discardOutboxItem(item: OutboxItem): AppThunk {
  return (dispatch, _getState, {services}) => {
    dispatch(removeWrite(item.id));
    if (item.photo) {
      services.photoPicker.deletePhoto(item.photo).catch(noop);
    }
  };
}

async function sendItemRequests(
  extra: ThunkExtra,
  {id, name, request, photo}: OutboxItem,
): Promise<Result<SentWrite['response']>> {
  const upload = photo && (await uploadPhoto(extra, photo, `${id}:photo`));
  if (upload?.error) {
    return upload;
  }
  const fullRequest = upload
    ? {...request, photoKey: upload.data.key}
    : request;
  return extra.http.sendRequest(name, fullRequest, {idempotencyKey: id});
}

/** Makes one attempt, and resolves to false if the item must be tried again. */
export function sendOutboxItem(item: OutboxItem): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, extra) => {
    const {data, error} = await sendItemRequests(extra, item);
    if (!error) {
      dispatch(completeWrite({item, response: data}));
      dispatch(discardOutboxItem(item));
      return true;
    }
    // A rejected token is no verdict on the write itself.
    if (error.isTransient || !getState().session.token) {
      return false;
    }
    dispatch(setRefusal({id: item.id, refusal: error}));
    return true;
  };
}
