import {useNavigation} from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bell from 'lucide-react-native/icons/bell';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {CatFields} from '../cats/CatFields';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ListCard} from '../common/Card';
import {DetailHeader} from '../common/Header';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {Row} from '../common/Row';
import {Screen} from '../common/Screen';
import {Section} from '../common/Section';

export const FirstCatStep = ({form, onBack}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={<DetailHeader title={t('onboarding.firstCat')} onBack={onBack} />}
      footer={
        <Button
          label={t('cats.add')}
          isBusy={form.isBusy}
          onPress={form.submitForm}
        />
      }>
      <CatFields form={form} />
      <Row>
        <Icon glyph={Bell} tone="accent" size={20} />
        <AppText variant="small">{t('onboarding.permissionReason')}</AppText>
      </Row>
      <Section title={t('onboarding.alternatives')}>
        <ListCard>
          <ListRow
            icon={Users}
            title={t('family.join')}
            onPress={() => navigation.navigate('Family')}
          />
          <ListRow
            icon={ArchiveRestore}
            title={t('restore.title')}
            onPress={() => navigation.navigate('Restore')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
};
