import {useIsFocused} from '@react-navigation/native';
import Fish from 'lucide-react-native/icons/fish';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useConfirmation} from '../../contexts/ConfirmContext';
import {useExternalLinks} from '../../hooks/useExternalLinks';
import {usePlanSummary} from '../../hooks/usePlanSummary';
import {fishShown} from '../../store/entitlement/entitlementSlice';
import {
  selectIsFishDue,
  selectRenewsAt,
} from '../../store/entitlement/tierSelectors';
import {selectIsForeground} from '../../store/runtime/runtimeSlice';
import {IconButton} from '../common/IconButton';

// The fish is recorded as shown at once, and stays until Home loses focus.
const useIsFishVisible = () => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const isDue = useSelector(selectIsFishDue);
  const renewsAt = useSelector(selectRenewsAt);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (!isFocused || !isForeground) {
      setIsVisible(false);
    } else if (isDue) {
      setIsVisible(true);
      dispatch(fishShown(renewsAt));
    }
  }, [dispatch, isDue, isFocused, isForeground, renewsAt]);

  return isVisible;
};

export const RenewalFish = () => {
  const {t} = useTranslation();
  const askConfirmation = useConfirmation();
  const {openManagement} = useExternalLinks();
  const planSummary = usePlanSummary();
  const isVisible = useIsFishVisible();

  const openRenewalDialog = async () => {
    const isConfirmed = await askConfirmation({
      title: t('home.renewsSoon'),
      message: planSummary,
      confirmLabel: t('upgrade.manage'),
      confirmVariant: 'primary',
      cancelLabel: t('common.close'),
    });
    if (isConfirmed) {
      openManagement();
    }
  };

  return (
    isVisible && (
      <IconButton
        icon={Fish}
        label={t('home.renewsSoon')}
        tone="amber"
        size={20}
        onPress={openRenewalDialog}
      />
    )
  );
};
