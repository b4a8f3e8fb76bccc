import {formatCount, HOUR_MS} from '@foyer/contract';
import {type ReactElement, useState} from 'react';
import {toFailure} from '../../api/failure';
import {useCreateSlotRangeMutation} from '../../api/sponsors';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {FieldError} from '../../components/TextField';
import {TimeField} from '../../components/TimeField';
import {showToast} from '../../components/toasts';

export function SlotRangeSheet({
  firstTime,
  onClose,
}: {
  firstTime: string;
  onClose: () => void;
}): ReactElement {
  const [createSlotRange, {error}] = useCreateSlotRangeMutation();
  const [startsAt, setStartsAt] = useState(firstTime);
  const [endsAt, setEndsAt] = useState(
    new Date(Date.parse(firstTime) + HOUR_MS).toISOString(),
  );

  async function offerRange(): Promise<void> {
    const {data} = await createSlotRange({startsAt, endsAt});
    if (data) {
      showToast(
        `${formatCount(data.items.length, 'slot')} on offer in that range`,
      );
      onClose();
    }
  }

  const errorText =
    endsAt <= startsAt
      ? 'The end must be after the start.'
      : error && toFailure(error).message;
  return (
    <Sheet
      title="Add slots"
      onClose={onClose}
      footer={
        <>
          <FieldError message={errorText} />
          <Button
            label="Offer these slots"
            isDisabled={endsAt <= startsAt}
            onPress={offerRange}
          />
        </>
      }>
      <TimeField
        label="From"
        value={startsAt}
        minuteInterval={15}
        onChange={setStartsAt}
      />
      <TimeField
        label="Until"
        value={endsAt}
        minuteInterval={15}
        onChange={setEndsAt}
      />
    </Sheet>
  );
}
