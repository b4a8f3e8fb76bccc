import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useGetEventQuery} from '../../api/account';
import {AppText} from '../../components/AppText';
import {BlobPage} from '../../components/BlobPage';
import {Button} from '../../components/Button';
import {FoyerMark} from '../../components/FoyerMark';
import {Column} from '../../components/layout';
import {palette, radii, shadows, spacing} from '../../constants/theme';
import {openLink} from '../../containers/deviceActions';

type Props = {title: string; subtitle: string; children: ReactNode};

export function SignInCard({title, subtitle, children}: Props): ReactElement {
  const event = useGetEventQuery().data;
  return (
    <BlobPage>
      <Column gap="card" style={styles.card}>
        <Column gap="small" style={styles.heading}>
          <FoyerMark size={64} />
          {event && (
            <AppText variant="label" color="brandText" align="center">
              {event.name}
            </AppText>
          )}
          <AppText role="heading" variant="headline" align="center">
            {title}
          </AppText>
          <AppText variant="detail" align="center">
            {subtitle}
          </AppText>
        </Column>
        {children}
        {event && (
          <Button
            variant="text"
            label="Get a ticket on the event website"
            onPress={() => openLink(event.website)}
          />
        )}
      </Column>
    </BlobPage>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 420,
    padding: spacing.section,
    borderRadius: radii.sheet,
    backgroundColor: palette.surface,
    boxShadow: shadows.toast,
  },
  heading: {alignItems: 'center'},
});
