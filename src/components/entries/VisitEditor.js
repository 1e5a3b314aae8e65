import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useNoteInput} from '../../hooks/useNoteInput';
import {useTimeInput} from '../../hooks/useTimeInput';
import {editEntry, REPEAT_TAP_MS} from '../../store/entries/entryThunks';
import {selectIsEntryShared} from '../../store/sync/selectIsEntryShared';
import {theme} from '../../styles/theme';
import {needsVet} from '../../utils/entries';
import {AppText} from '../common/AppText';
import {DoubleTapGuard} from '../common/DoubleTapGuard';
import {Sheet} from '../common/Sheet';
import {TextField} from '../common/TextField';
import {VisitPhotoButton} from '../photos/VisitPhotoButton';
import {DuplicateWarning} from './DuplicateWarning';
import {EntryActions} from './EntryActions';
import {VetAdvice} from './VetAdvice';
import {VisitChips} from './VisitChips';
import {VisitHeader} from './VisitHeader';

export const VisitEditor = ({visit, isNew, onChangeCat}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const scrollRef = useRef(null);
  const isShared = useSelector(state => selectIsEntryShared(state, visit));

  const editVisit = fields => dispatch(editEntry(visit.id, fields));
  const timeInput = useTimeInput(visit, editVisit);
  const noteInput = useNoteInput(visit.note, note => editVisit({note}));
  const isValid = !timeInput.errorMessage && !noteInput.errorMessage;
  const closeSheet = useDiscardGuard(!isValid);
  const saveAndClose = () => {
    noteInput.saveDraft();
    closeSheet();
  };

  // Scrolling to advice that the user has already seen would hide the header.
  const [scrollsToAdvice] = useState(isNew || !needsVet(visit));

  const footer = (
    <>
      <TextField
        label={t('entry.note')}
        isLabelHidden
        placeholder={t('entry.notePlaceholder')}
        multiline
        rows={noteInput.text ? 3 : 1}
        value={noteInput.text}
        onChangeText={noteInput.setText}
        suffix={noteInput.counter}
        errorMessage={noteInput.errorMessage}
        accessory={<VisitPhotoButton visit={visit} />}
      />
      <EntryActions
        entryId={visit.id}
        isNew={isNew}
        canSave={isValid}
        onSave={saveAndClose}
      />
    </>
  );

  return (
    <Sheet footer={footer} scrollRef={scrollRef}>
      {isNew && <DuplicateWarning visit={visit} />}
      <VisitHeader
        visit={visit}
        timeInput={timeInput}
        onChange={editVisit}
        onChangeCat={onChangeCat}
      />
      {visit.catId === null && (
        <AppText variant="small">
          {t(isShared ? 'entry.unknownCatShared' : 'entry.unknownCatHint')}
        </AppText>
      )}
      <DoubleTapGuard
        durationMs={isNew ? REPEAT_TAP_MS : 0}
        style={styles.chips}>
        <VisitChips visit={visit} onChange={editVisit} />
      </DoubleTapGuard>
      <VetAdvice
        visit={visit}
        onLayout={() => scrollsToAdvice && scrollRef.current.scrollToEnd()}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  chips: {gap: theme.spacing.medium},
});
