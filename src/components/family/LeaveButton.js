import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useConfirmation} from '../../contexts/ConfirmContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {selectIsOwner} from '../../store/account/accountSlice';
import {leaveHousehold} from '../../store/account/householdThunks';
import {Button} from '../common/Button';
import {ErrorText} from '../common/ErrorText';

export const LeaveButton = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const askConfirmation = useConfirmation();
  const {runAction, isBusy, errorMessage} = useAsyncAction();
  const role = useSelector(selectIsOwner) ? 'owner' : 'member';

  const confirmLeaving = async () => {
    const isConfirmed = await askConfirmation({
      title: t(`family.leave.${role}.title`),
      message: t(`family.leave.${role}.message`),
      confirmLabel: t(`family.leave.${role}.confirm`),
    });
    if (isConfirmed) {
      await runAction(() => dispatch(leaveHousehold()));
    }
  };

  return (
    <>
      <ErrorText message={errorMessage} />
      <Button
        variant="dangerLink"
        label={t(`family.leave.${role}.label`)}
        isBusy={isBusy}
        onPress={confirmLeaving}
      />
    </>
  );
};
