import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useDeclareBusy} from '../context/busy';
import {saveDraft} from '../store/accountSlice';
import {useAppStore} from '../store/hooks';

/** Unsent text that survives leaving the screen and a restart. Typing counts as a task in progress. */
export function useDraft(
  key: string,
): [text: string, setText: (text: string) => void] {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [text, setText] = useState(
    () => store.getState().account.drafts[key] ?? '',
  );
  useDeclareBusy(isFocused && text !== '');

  function updateText(newText: string): void {
    setText(newText);
    store.dispatch(saveDraft({key, text: newText}));
  }
  return [text, updateText];
}
