import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {DetailRow} from '../../components/DetailRow';
import {ButtonRow} from '../../components/layout';
import {palette, radii, shadows, spacing} from '../../constants/theme';
import {useAnnouncement} from '../../utils/accessibility';

type Props = {
  icon: LucideIcon;
  title: string;
  text: string;
  children: ReactNode;
};

export function BannerCard({icon, title, text, children}: Props): ReactElement {
  useAnnouncement(title);
  return (
    <ScrollView
      role="alert"
      aria-live="polite"
      style={styles.banner}
      contentContainerStyle={styles.content}>
      <DetailRow icon={icon} title={title} detail={text} />
      <ButtonRow>{children}</ButtonRow>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '94%',
    maxWidth: 480,
    maxHeight: '45%',
    marginVertical: spacing.small,
    borderWidth: 1,
    borderColor: palette.peachEdge,
    borderRadius: radii.band,
    backgroundColor: palette.surface,
    boxShadow: shadows.toast,
  },
  content: {gap: spacing.gap, padding: spacing.card},
});
