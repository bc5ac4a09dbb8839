import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../components/icon';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { MAX_FORM_WIDTH } from '../dimensions';
import { useTheme } from '../theme-context';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: 'house' },
  { routeName: 'orders', labelKey: 'tabs.orders', icon: 'receipt-text' },
  { routeName: 'menu', labelKey: 'tabs.menu', icon: 'utensils' },
  { routeName: 'reports', labelKey: 'tabs.reports', icon: 'chart-column' },
  { routeName: 'more', labelKey: 'tabs.more', icon: 'layout-grid' },
] as const;

/** Five labels share a 360 dp row, so they follow the system font size only this far. */
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('common');
  return (
    <View
      style={[
        tw`border-t border-border bg-background`,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View role="tablist" style={[tw`w-full flex-row self-center`, { maxWidth: MAX_FORM_WIDTH }]}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const route = state.routes.find(({ name }) => name === routeName);
          if (!route) return null;
          const isSelected = route === state.routes[state.index];
          const color = isSelected ? 'primary' : 'muted';
          const selectTab = (): void => {
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={selectTab}
              style={tw`min-h-16 flex-1 items-center justify-center gap-0.5`}
            >
              <View
                style={tw.style(
                  'h-8 w-14 items-center justify-center overflow-hidden rounded-2xl',
                  isSelected && 'bg-selected',
                )}
              >
                <Icon name={icon} size={22} color={color} />
              </View>
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
