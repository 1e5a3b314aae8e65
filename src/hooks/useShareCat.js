import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useConfirmation} from '../contexts/ConfirmContext';
import {shareCats} from '../store/cats/catThunks';

/** Returns `shareCat(cat)`, which asks first because sharing cannot be undone. */
export const useShareCat = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const askConfirmation = useConfirmation();

  return async cat => {
    const isConfirmed = await askConfirmation({
      title: t('cats.shareTitle', {name: cat.name}),
      message: t('cats.shareMessage'),
      confirmLabel: t('cats.shareConfirm'),
      confirmVariant: 'primary',
    });
    if (isConfirmed) {
      dispatch(shareCats([cat.id]));
    }
  };
};
