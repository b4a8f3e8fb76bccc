import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {HeaderBar} from '../components/headers';
import {Fill} from '../components/layout';
import {Page} from '../components/Page';
import {Banners} from './banners/Banners';
import {ConnectionBanner} from './ConnectionBanner';

type Props = {
  title: string;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

export function StackScreen({
  title,
  actions,
  footer,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Page footer={footer}>
      <HeaderBar title={title} actions={actions} onBack={navigation.goBack} />
      <ConnectionBanner />
      <Fill>{children}</Fill>
      <Banners />
    </Page>
  );
}
