import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {sumBy} from 'es-toolkit';
import type {LucideIcon} from 'lucide-react-native';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import HandshakeIcon from 'lucide-react-native/icons/handshake';
import HouseIcon from 'lucide-react-native/icons/house';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import UsersIcon from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useConversationsState} from '../api/messages';
import {AppText} from '../components/AppText';
import {CountBadge} from '../components/CountBadge';
import {Touchable} from '../components/Touchable';
import {palette, radii, spacing} from '../constants/theme';
import {useMeetingViews} from '../containers/useMeetingViews';
import type {TabRoutes} from './routes';

const icons: Record<keyof TabRoutes, LucideIcon> = {
  Home: HouseIcon,
  Agenda: CalendarDaysIcon,
  People: UsersIcon,
  Messages: MessageCircleIcon,
  Meetings: HandshakeIcon,
};

/** Grows with the system text size and wraps when it must, which the navigator's own bar does not. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const counts: Partial<Record<keyof TabRoutes, number>> = {
    Messages: sumBy(
      useConversationsState().data?.items ?? [],
      conversation => conversation.unreadCount,
    ),
    Meetings: useMeetingViews().filter(
      meeting => meeting.isIncoming && meeting.status === 'requested',
    ).length,
  };

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const Icon = icons[name];
        const count = counts[name] ?? 0;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? `${name}, ${count} new` : name}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              <Icon
                aria-hidden
                size={22}
                color={isSelected ? palette.brandIcon : palette.secondary}
              />
              <View style={styles.badge}>
                <CountBadge count={count} />
              </View>
            </View>
            <AppText
              variant="caption"
              color={isSelected ? 'brandText' : 'secondary'}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: '19%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.small,
  },
  icon: {
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.tiny,
    borderRadius: radii.button,
  },
  selectedIcon: {backgroundColor: palette.peachChip},
  badge: {position: 'absolute', top: -4, left: 34},
});
