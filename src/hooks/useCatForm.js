import {MAX_NAME_LENGTH} from '@pawtally/records';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {addCat, editCat} from '../store/cats/catThunks';
import {storePhoto} from '../store/photos/photoThunks';
import {selectToday} from '../store/runtime/runtimeSlice';
import {MAX_CAT_AGE_YEARS, parseCatForm} from '../utils/catForm';
import {getYear} from '../utils/time';
import {useAsyncAction} from './useAsyncAction';
import {usePhotoUri} from './usePhotoUri';

const getInitialValues = cat => ({
  nameText: cat?.name ?? '',
  birthYearText: String(cat?.birthYear ?? ''),
  photoId: cat?.photoId ?? null,
  pickedUri: null,
});

/** The state of the form that edits `cat`, or adds one when it is undefined. */
export const useCatForm = cat => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const currentYear = getYear(useSelector(selectToday));
  const [values, setValues] = useState(getInitialValues(cat));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const {runAction, isBusy, errorMessage} = useAsyncAction('photo.failed');
  const storedUri = usePhotoUri(values.photoId);

  const {fields, errors} = parseCatForm(values, currentYear);
  const getErrorMessage = field =>
    wasSubmitted && errors?.[field]
      ? t(`cats.errors.${errors[field]}`, {
          maxLength: MAX_NAME_LENGTH,
          firstYear: currentYear - MAX_CAT_AGE_YEARS,
          currentYear,
        })
      : null;

  const saveCat = async () => {
    const photoId = values.pickedUri
      ? await dispatch(storePhoto(values.pickedUri))
      : values.photoId;
    const catFields = {...fields, photoId};
    dispatch(cat ? editCat(cat.id, catFields) : addCat(catFields));
    setIsSaved(true);
  };
  const submitForm = () => {
    setWasSubmitted(true);
    if (fields) {
      runAction(saveCat);
    }
  };

  return {
    values,
    changeValues: changes => setValues(current => ({...current, ...changes})),
    photoUri: values.pickedUri ?? storedUri,
    errorMessages: {
      name: getErrorMessage('name'),
      birthYear: getErrorMessage('birthYear'),
      photo: errorMessage,
    },
    hasUnsavedInput: !isSaved && !shallowEqual(values, getInitialValues(cat)),
    // It stays busy once saved, so that a double tap adds one cat.
    isBusy: isBusy || isSaved,
    isSaved,
    submitForm,
  };
};
