import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useConfirmation} from '../../contexts/ConfirmContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useExternalLinks} from '../../hooks/useExternalLinks';
import {
  selectIsInHousehold,
  selectIsOwner,
  selectIsSignedIn,
  selectUserId,
} from '../../store/account/accountSlice';
import {deleteAccountAndData} from '../../store/account/deleteAccountAndData';
import {selectHasOwnSubscription} from '../../store/entitlement/tierSelectors';
import {selectWaitingChangeCount} from '../../store/sync/syncQueue';
import {ListCard} from '../common/Card';
import {ErrorText} from '../common/ErrorText';
import {ListRow} from '../common/ListRow';

const useDeletionMessage = isSignedIn => {
  const {t} = useTranslation();
  const hasAccount = useSelector(selectUserId) !== null;
  const isInHousehold = useSelector(selectIsInHousehold);
  const isOwner = useSelector(selectIsOwner);
  const hasOwnSubscription = useSelector(selectHasOwnSubscription);
  const pendingChangeCount = useSelector(selectWaitingChangeCount);
  const keys = [
    isSignedIn ? 'account.message' : 'phone.message',
    !isSignedIn && hasAccount && 'accountStays',
    isSignedIn && isInHousehold && (isOwner ? 'owner' : 'member'),
    pendingChangeCount > 0 && 'unsent',
    (isSignedIn || hasOwnSubscription) && 'subscription',
  ];
  return keys
    .filter(Boolean)
    .map(key => t(`deletion.${key}`))
    .join('\n\n');
};

/** Deletes the account. Signed out, it erases the phone's data alone. */
export const DeleteAccountRow = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const askConfirmation = useConfirmation();
  const {openManagement} = useExternalLinks();
  const {runAction, isBusy, errorMessage} = useAsyncAction();
  const isSignedIn = useSelector(selectIsSignedIn);
  const hasOwnSubscription = useSelector(selectHasOwnSubscription);
  const message = useDeletionMessage(isSignedIn);
  const scope = isSignedIn ? 'account' : 'phone';

  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t(`deletion.${scope}.title`),
      message,
      link: hasOwnSubscription && {
        label: t('upgrade.manage'),
        onPress: openManagement,
      },
      confirmLabel: t(`deletion.${scope}.confirm`),
    });
    if (isConfirmed) {
      await runAction(() => dispatch(deleteAccountAndData()));
    }
  };

  return (
    <>
      <ErrorText
        message={errorMessage && t('deletion.failed', {reason: errorMessage})}
      />
      <ListCard>
        <ListRow
          icon={Trash}
          tone="redText"
          title={t(`deletion.${scope}.label`)}
          isBusy={isBusy}
          onPress={confirmDeletion}
        />
      </ListCard>
    </>
  );
};
