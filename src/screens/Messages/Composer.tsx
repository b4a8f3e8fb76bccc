import {limits} from '@foyer/contract';
import {noop} from 'es-toolkit';
import CameraIcon from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import SendHorizontalIcon from 'lucide-react-native/icons/send-horizontal';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import XIcon from 'lucide-react-native/icons/x';
import {type ReactElement, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/layout';
import {
  layout,
  palette,
  radii,
  shadows,
  spacing,
  typeScale,
} from '../../constants/theme';
import {useDraft} from '../../containers/useDraft';
import {usePhotoPicking} from '../../containers/usePhotoPicking';
import type {LocalPhoto} from '../../context/deviceTypes';
import {useServices} from '../../context/services';
import {useAppDispatch} from '../../store/hooks';
import {enqueueWrite} from '../../store/outboxSlice';
import {Openers} from './Openers';

type Props = {recipientId: string; onSend: () => void};

export function Composer({recipientId, onSend}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const {
    photoPicker,
    imageLoader: {AuthorisedImage},
  } = useServices();
  const pickPhoto = usePhotoPicking();
  const [text, setText] = useDraft(recipientId);
  const [photo, setPhoto] = useState<LocalPhoto>();
  const [isSuggesting, setIsSuggesting] = useState(false);

  function replacePhoto(newPhoto: LocalPhoto | undefined): void {
    if (photo) {
      photoPicker.deletePhoto(photo).catch(noop);
    }
    setPhoto(newPhoto);
  }

  async function attachPhoto(source: 'library' | 'camera'): Promise<void> {
    const pickedPhoto = await pickPhoto(source);
    if (pickedPhoto) {
      replacePhoto(pickedPhoto);
    }
  }

  function sendMessage(): void {
    dispatch(
      enqueueWrite({
        name: 'sendMessage',
        request: {recipientId, text: text.trim()},
        photo,
        orderingKey: `thread:${recipientId}`,
      }),
    );
    setText('');
    setPhoto(undefined);
    setIsSuggesting(false);
    onSend();
  }

  function insertOpener(opener: string): void {
    setText(text.trim() ? `${text.trimEnd()} ${opener}` : opener);
    setIsSuggesting(false);
  }

  return (
    <View style={styles.composer}>
      {isSuggesting && (
        <Openers
          recipientId={recipientId}
          onChoose={insertOpener}
          onClose={() => setIsSuggesting(false)}
        />
      )}
      {photo && (
        <Row gap="tiny">
          <View style={styles.attachment}>
            <AuthorisedImage source={{uri: photo.uri}} resizeMode="cover" />
          </View>
          <IconButton
            icon={XIcon}
            label="Remove photo"
            onPress={() => replacePhoto(undefined)}
          />
        </Row>
      )}
      <Row gap="tiny">
        <Button
          variant="text"
          icon={SparklesIcon}
          label="Suggest openers"
          onPress={() => setIsSuggesting(true)}
          style={styles.suggest}
        />
        <IconButton
          icon={CameraIcon}
          label="Take a photo"
          onPress={() => attachPhoto('camera')}
        />
        <IconButton
          icon={ImageIcon}
          label="Choose a photo"
          onPress={() => attachPhoto('library')}
        />
      </Row>
      <View style={styles.bar}>
        <TextInput
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={palette.secondary}
          multiline
          maxLength={limits.messageLength}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton
          icon={SendHorizontalIcon}
          label="Send"
          variant="filled"
          isDisabled={!photo && text.trim() === ''}
          onPress={sendMessage}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    flexShrink: 1,
    paddingHorizontal: spacing.gap,
    paddingBottom: spacing.gap,
  },
  attachment: {
    width: 64,
    height: 64,
    marginTop: spacing.small,
    overflow: 'hidden',
    borderRadius: radii.input,
  },
  suggest: {flexShrink: 1, marginRight: 'auto'},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.card,
    paddingRight: spacing.tiny,
    borderRadius: radii.band,
    backgroundColor: palette.surface,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    minHeight: layout.minTouchSize,
    maxHeight: 140,
    paddingVertical: spacing.gap,
    fontSize: typeScale.body.fontSize,
    color: palette.heading,
  },
});
