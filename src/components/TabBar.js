import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Cat from 'lucide-react-native/icons/cat';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {theme} from '../styles/theme';
import {AppText} from './common/AppText';
import {Icon} from './common/Icon';
import {Touchable} from './common/Touchable';

const TAB_ICONS = {Home: House, Calendar: CalendarDays, Cats: Cat, Settings};

// VoiceOver has no tab role, and names the items of a tab bar instead.
const BAR_ROLE = Platform.select({
  ios: {accessibilityRole: 'tabbar'},
  default: {role: 'tablist'},
});

export const TabBar = ({state, navigation, insets}) => {
  const {t} = useTranslation();
  return (
    <View {...BAR_ROLE} style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map(({name}, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <Icon glyph={TAB_ICONS[name]} tone={tone} />
            <AppText
              variant="caption"
              tone={tone}
              maxFontSizeMultiplier={theme.maxBarFontScale}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', backgroundColor: theme.colors.surface},
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.tiny,
    height: theme.tabBarHeight,
  },
});
