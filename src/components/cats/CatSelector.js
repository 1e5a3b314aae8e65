import {useNavigation} from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {theme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {IconBadge} from '../common/IconBadge';
import {Touchable} from '../common/Touchable';
import {CatAvatar} from './CatAvatar';

/**
 * The cat header, which opens the cat picker. With `isForLogging` the picker
 * also offers the unknown cat and the choice of tiles.
 */
export const CatSelector = ({
  cat,
  isForLogging = false,
  hasRedBadge = false,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const name = cat?.name ?? t('cats.notSure');
  return (
    <Touchable
      aria-label={t(hasRedBadge ? 'cats.selectorWithBadge' : 'cats.selector', {
        name,
      })}
      onPress={() => navigation.navigate('CatPickerSheet', {isForLogging})}
      style={styles.selector}>
      <CatAvatar cat={cat} />
      <AppText
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={theme.maxBarFontScale}>
        {name}
      </AppText>
      <Icon glyph={ChevronDown} size={20} />
      {hasRedBadge && <IconBadge glyph={TriangleAlert} isAlarming size={24} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  selector: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.small,
  },
});
