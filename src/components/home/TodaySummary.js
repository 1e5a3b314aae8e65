import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectHasSeveralCats} from '../../store/cats/catSelection';
import {selectEntriesForDays} from '../../store/entries/entrySelectors';
import {selectToday} from '../../store/runtime/runtimeSlice';
import {isPee, isPoop} from '../../utils/entries';
import {EntryList} from '../entries/EntryList';
import {SummaryLink} from './SummaryLink';

/** The counts of `cat` for today, and its entries when it is the only cat. */
export const TodaySummary = ({cat}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const hasSeveralCats = useSelector(selectHasSeveralCats);
  const entries = useSelector(state =>
    selectEntriesForDays(state, cat.id, today, today),
  );
  const counts = [
    t('home.peeCount', {count: entries.filter(isPee).length}),
    t('home.poopCount', {count: entries.filter(isPoop).length}),
  ];

  return (
    <>
      <SummaryLink
        label={t('home.catToday', {name: cat.name})}
        value={entries.length > 0 ? counts.join(' · ') : t('home.nothingToday')}
        onPress={() =>
          navigation.navigate('DayDetail', {catId: cat.id, day: today})
        }
      />
      {!hasSeveralCats && entries.length > 0 && <EntryList entries={entries} />}
    </>
  );
};
