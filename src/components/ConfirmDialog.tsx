import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useState,
} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {palette, radii, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {ButtonRow, Column} from './layout';
import {Overlay} from './Overlay';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

type PendingConfirmation = Confirmation & {
  resolve: (isConfirmed: boolean) => void;
};

const ConfirmationContext = createContext<RequestConfirmation>(() =>
  Promise.reject(
    new Error('useConfirmation was called outside ConfirmationProvider'),
  ),
);

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  return useContext(ConfirmationContext);
}

export function ConfirmationProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation>();
  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation =>
      new Promise(resolve => setPending({...confirmation, resolve})),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(undefined);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <Overlay
          aria-label={pending.title}
          onRequestClose={() => closeDialog(false)}>
          <SafeAreaView style={styles.backdrop}>
            <Column gap="gutter" style={styles.dialog}>
              <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
                <AppText role="heading" variant="title" align="center">
                  {pending.title}
                </AppText>
                <AppText color="secondary" align="center">
                  {pending.message}
                </AppText>
              </ScrollView>
              <ButtonRow>
                <Button
                  variant="quiet"
                  label={pending.cancelLabel ?? 'Not now'}
                  onPress={() => closeDialog(false)}
                />
                <Button
                  variant={pending.isDestructive ? 'destructive' : 'filled'}
                  label={pending.confirmLabel}
                  onPress={() => closeDialog(true)}
                />
              </ButtonRow>
            </Column>
          </SafeAreaView>
        </Overlay>
      )}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: palette.backdrop,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    padding: spacing.section,
    borderRadius: radii.band,
    backgroundColor: palette.surface,
  },
  text: {gap: spacing.gap},
});
