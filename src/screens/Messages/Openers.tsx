import {errorCatalogue} from '@foyer/contract';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import XIcon from 'lucide-react-native/icons/x';
import {type ReactElement, useEffect} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useMeState} from '../../api/account';
import {useSuggestOpenersMutation} from '../../api/messages';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {Fill, Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Spinner} from '../../components/Spinner';
import {palette, spacing} from '../../constants/theme';

type Props = {
  recipientId: string;
  onChoose: (opener: string) => void;
  onClose: () => void;
};

export function Openers({recipientId, onChoose, onClose}: Props): ReactElement {
  const userId = useMeState().data?.id;
  const [suggestOpeners, {data, isError}] = useSuggestOpenersMutation();

  useEffect(() => {
    if (userId) {
      suggestOpeners({profileIds: [userId, recipientId]});
    }
  }, [suggestOpeners, userId, recipientId]);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.panel}
      contentContainerStyle={styles.content}>
      <Row>
        <Fill>
          {isError ? (
            <Notice
              tone="danger"
              text={errorCatalogue.openers_unavailable.message}
            />
          ) : (
            <AppText variant="detail">
              Written from your two profiles only. Tap one to edit it before you
              send.
            </AppText>
          )}
        </Fill>
        <IconButton icon={XIcon} label="Close suggestions" onPress={onClose} />
      </Row>
      {data?.drafts.map(draft => (
        <Card key={draft} onPress={() => onChoose(draft)} style={styles.draft}>
          <Chip tone="info" icon={SparklesIcon} label="AI generated" />
          <AppText>{draft}</AppText>
        </Card>
      ))}
      {!data && !isError && <Spinner />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {flexGrow: 0, borderTopWidth: 1, borderTopColor: palette.cardBorder},
  content: {gap: spacing.small, paddingVertical: spacing.small},
  draft: {gap: spacing.small, padding: spacing.gap},
});
