import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useLogVisit} from '../../hooks/useLogVisit';
import {selectIsInHousehold} from '../../store/account/accountSlice';
import {selectIsCatReadOnly} from '../../store/entitlement/tierSelectors';
import {theme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {LogButtons} from '../entries/LogButtons';

/** Home's fixed log buttons. A null `cat` is the unknown cat. */
export const LogPanel = ({cat}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const logVisit = useLogVisit(navigation.navigate);
  const catId = cat?.id ?? null;
  const isReadOnly = useSelector(state => selectIsCatReadOnly(state, catId));
  const isInHousehold = useSelector(selectIsInHousehold);
  const isPrivate = isInHousehold && cat !== null && !cat.householdId;

  if (isReadOnly) {
    return (
      <Button
        isLocked
        label={t('home.upgradeToLog', {name: cat.name})}
        onPress={() => navigation.navigate('Upgrade')}
      />
    );
  }
  return (
    <>
      <AppText
        role="heading"
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={theme.maxBarFontScale}>
        {t(isPrivate ? 'home.logPrivatelyFor' : 'home.logFor', {
          name: cat?.name ?? t('entry.anUnknownCat'),
        })}
      </AppText>
      <LogButtons
        onLogVisit={kind => logVisit(kind, {catId})}
        onLogWeight={cat && (() => navigation.navigate('WeightSheet', {catId}))}
      />
    </>
  );
};
