import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AddCatButton} from '../../components/cats/AddCatButton';
import {CatChoiceRow} from '../../components/cats/CatChoiceRow';
import {TileChooser} from '../../components/cats/TileChooser';
import {Sheet} from '../../components/common/Sheet';
import {selectIsInHousehold} from '../../store/account/accountSlice';
import {
  selectHasSeveralCats,
  selectIsUnknownCatSelected,
  selectSelectedCat,
} from '../../store/cats/catSelection';
import {
  catSelected,
  unknownCatSelected,
} from '../../store/settings/settingsSlice';
import {selectTimers} from '../../store/timers/timerSelectors';

export const CatPickerSheet = ({route, navigation}) => {
  const {isForLogging} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const timers = useSelector(selectTimers);
  const selectedCat = useSelector(selectSelectedCat);
  const hasSeveralCats = useSelector(selectHasSeveralCats);
  const isUnknownCatSelected =
    useSelector(selectIsUnknownCatSelected) && isForLogging;
  const isInHousehold = useSelector(selectIsInHousehold);

  const dispatchAndClose = action => {
    dispatch(action);
    navigation.goBack();
  };
  const describeTimer = ({status, elapsedHours, isLoading, isReadOnly}) => {
    if (isReadOnly) {
      return t('cats.readOnly');
    }
    if (isLoading) {
      return t('home.loading');
    }
    return status === 'empty'
      ? t('home.noLogs')
      : t('cats.sinceLastVisit', {hours: elapsedHours});
  };
  const describeCat = timer =>
    isInHousehold && !timer.cat.householdId
      ? `${t('cats.private')} · ${describeTimer(timer)}`
      : describeTimer(timer);

  return (
    <Sheet title={t('cats.choose')}>
      <View role="radiogroup">
        {timers.map(timer => (
          <CatChoiceRow
            key={timer.cat.id}
            cat={timer.cat}
            detail={describeCat(timer)}
            tone={timer.isRed ? 'redText' : undefined}
            isSelected={!isUnknownCatSelected && timer.cat === selectedCat}
            onPress={() => dispatchAndClose(catSelected(timer.cat.id))}
          />
        ))}
        {isForLogging && hasSeveralCats && (
          <CatChoiceRow
            cat={null}
            detail={t('cats.notSureDetail')}
            isSelected={isUnknownCatSelected}
            onPress={() => dispatchAndClose(unknownCatSelected())}
          />
        )}
      </View>
      {isForLogging && <TileChooser />}
      {!hasSeveralCats && <AddCatButton variant="secondary" />}
    </Sheet>
  );
};
