import {toFailure} from '../api/failure';
import {showToast} from '../components/toasts';

/** What a mutation's trigger resolves to. */
export type MutationResult<Data = unknown> = {data?: Data; error?: unknown};

/** Shows a toast for a failure, or for success when `successText` is given. Returns the data of a success. */
export function reportResult<Data>(
  {data, error}: MutationResult<Data>,
  successText?: string,
): Data | undefined {
  if (error) {
    showToast(toFailure(error).message, 'danger');
  } else if (successText) {
    showToast(successText);
  }
  return data;
}
