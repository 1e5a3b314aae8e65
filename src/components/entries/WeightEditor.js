import {MAX_WEIGHT_GRAMS, MIN_WEIGHT_GRAMS} from '@pawtally/records';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormatter} from '../../hooks/useFormatter';
import {useMountTime} from '../../hooks/useMountTime';
import {useTimeInput} from '../../hooks/useTimeInput';
import {useUndoToast} from '../../hooks/useUndoToast';
import {selectCat} from '../../store/cats/catsSlice';
import {addEntry, editEntry} from '../../store/entries/entryThunks';
import {selectRegion} from '../../store/runtime/runtimeSlice';
import {parseWeight} from '../../utils/weight';
import {AppText} from '../common/AppText';
import {Sheet} from '../common/Sheet';
import {TextField} from '../common/TextField';
import {EntryActions} from './EntryActions';
import {EntrySheetHeader} from './EntrySheetHeader';

export const WeightEditor = ({catId, weight, initialTime}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showUndoToast = useUndoToast();
  const mountTime = useMountTime();
  const {formatWeight, formatWeightNumber} = useFormatter();
  const {weightUnit} = useSelector(selectRegion);
  const cat = useSelector(state => selectCat(state, catId));

  const storedText = weight ? formatWeightNumber(weight.grams) : '';
  const [text, setText] = useState(storedText);
  const [time, setTime] = useState(initialTime ?? mountTime);
  const [errorKey, setErrorKey] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const timeInput = useTimeInput(time, setTime);
  const closeSheet = useDiscardGuard(text !== storedText);

  const saveWeight = async () => {
    // The field shows a rounded figure, which must not replace the exact one.
    const {grams, error} =
      weight && text === storedText ? weight : parseWeight(text, weightUnit);
    setErrorKey(error);
    if (error) {
      return;
    }
    setIsSaving(true);
    const fields = {
      grams,
      at: time.at,
      utcOffsetMinutes: time.utcOffsetMinutes,
    };
    if (weight) {
      await dispatch(editEntry(weight.id, fields));
    } else {
      showUndoToast(await dispatch(addEntry({catId, ...fields})));
    }
    closeSheet();
  };

  const errorMessage =
    errorKey &&
    t(`entry.weightErrors.${errorKey}`, {
      example: formatWeight(4200),
      min: formatWeight(MIN_WEIGHT_GRAMS),
      max: formatWeight(MAX_WEIGHT_GRAMS),
    });
  const footer = (
    <>
      <TextField
        label={t('entry.weight')}
        autoFocus={!weight}
        inputMode="decimal"
        value={text}
        onChangeText={setText}
        suffix={weightUnit}
        errorMessage={errorMessage}
      />
      <EntryActions
        entryId={weight?.id}
        canSave={!timeInput.errorMessage && !isSaving}
        onSave={saveWeight}
      />
    </>
  );

  return (
    <Sheet footer={footer}>
      <EntrySheetHeader timeInput={timeInput}>
        <AppText role="heading" variant="heading">
          {`${cat.name} · ${t('entry.weight')}`}
        </AppText>
      </EntrySheetHeader>
    </Sheet>
  );
};
