import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  AppText,
  NoticeBanner,
  SaveFailureBanner,
  Touchable,
} from '../components';
import { COMMON_STRINGS, SIZES, SPACING } from '../constants';
import { useAppTheme, useServices } from '../hooks';

const BAR_RADIUS = 28;
// On Android the blur crashes during screen transitions.
const HAS_BLUR = Platform.OS !== 'android';
// VoiceOver does not announce the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The floating tab bar, with the current notice above it. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const theme = useAppTheme();
  const { BlurView } = useServices().ports;
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  const tabs = state.routes.map((route, routeIndex) => {
    const options = descriptors[route.key]?.options;
    const isFocused = routeIndex === state.index;
    const color = isFocused ? theme.tints.blue.text : theme.textSecondary;

    function selectTab(): void {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isFocused && !event.defaultPrevented) {
        navigation.navigate(route.name);
      }
    }

    return (
      <Touchable
        key={route.key}
        testID={options?.tabBarButtonTestID}
        role={TAB_ROLE}
        aria-selected={isFocused}
        onPress={selectTab}
        style={[
          styles.tab,
          isFocused && { backgroundColor: theme.tints.blue.soft },
        ]}
      >
        {options?.tabBarIcon?.({ focused: isFocused, color, size: 20 })}
        <AppText variant="tabLabel" numberOfLines={1} style={{ color }}>
          {options?.title}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View
      role="navigation"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom, SPACING.sm) },
      ]}
    >
      <SaveFailureBanner />
      <NoticeBanner />
      <View
        style={[
          styles.bar,
          { borderColor: theme.glassBorder, boxShadow: theme.shadow },
        ]}
      >
        {HAS_BLUR && <BlurView colorScheme={theme.colorScheme} />}
        <View
          role="tablist"
          aria-label={COMMON_STRINGS.tabBar}
          style={[
            styles.tabs,
            { backgroundColor: HAS_BLUR ? theme.glass : theme.glassOpaque },
          ]}
        >
          {tabs}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.columnMaxWidth,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    pointerEvents: 'box-none',
  },
  bar: { borderWidth: 1, borderRadius: BAR_RADIUS, overflow: 'hidden' },
  tabs: { flexDirection: 'row', padding: SPACING.xs },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: 52,
    borderRadius: BAR_RADIUS - SPACING.xs,
  },
});
