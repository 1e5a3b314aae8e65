import FileText from 'lucide-react-native/icons/file-text';
import List from 'lucide-react-native/icons/list';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {CatCalendar} from '../components/calendar/CatCalendar';
import {CatSelector} from '../components/cats/CatSelector';
import {NoCats} from '../components/cats/NoCats';
import {ListCard} from '../components/common/Card';
import {HeaderLink, TabHeader} from '../components/common/Header';
import {ListRow} from '../components/common/ListRow';
import {Screen} from '../components/common/Screen';
import {StorageBanners} from '../components/storage/StorageBanners';
import {usePaidRoute} from '../hooks/usePaidRoute';
import {selectSelectedCat} from '../store/cats/catSelection';

export const CalendarScreen = ({navigation}) => {
  const {t} = useTranslation();
  const cat = useSelector(selectSelectedCat);
  const {isLocked, openPaidRoute} = usePaidRoute();

  if (!cat) {
    return (
      <Screen isTab header={<TabHeader title={t('common.tabs.Calendar')} />}>
        <NoCats />
      </Screen>
    );
  }

  const header = (
    <TabHeader
      action={
        <HeaderLink
          label={t('exportPdf.title')}
          icon={FileText}
          isLocked={isLocked}
          onPress={() => openPaidRoute('ExportPdf', {catId: cat.id})}
        />
      }>
      <CatSelector cat={cat} />
    </TabHeader>
  );

  return (
    <Screen isTab header={header}>
      <StorageBanners />
      <CatCalendar catId={cat.id} />
      <ListCard>
        <ListRow
          icon={List}
          title={t('calendar.history')}
          detail={t('calendar.historyDetail')}
          onPress={() => navigation.navigate('History', {catId: cat.id})}
        />
      </ListCard>
    </Screen>
  );
};
