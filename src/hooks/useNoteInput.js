import {countCodePoints, MAX_NOTE_LENGTH} from '@pawtally/records';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SECOND_MS} from '../utils/time';

const AUTOSAVE_DELAY_MS = SECOND_MS;

/**
 * Edits `note`. A valid draft goes to `onChange` when typing pauses and when the
 * sheet closes, so that neither closing it nor quitting the app loses the text.
 */
export const useNoteInput = (note, onChange) => {
  const {t} = useTranslation();
  const [draft, setDraft] = useState(null);
  const text = draft?.text ?? note ?? '';
  const length = countCodePoints(text.trim());
  const excessCount = length - MAX_NOTE_LENGTH;

  const saveDraft = () => {
    if (draft?.isUnsaved && excessCount <= 0) {
      setDraft({text, isUnsaved: false});
      onChange(text.trim() || null);
    }
  };
  const saveLatestDraft = useEffectEvent(saveDraft);

  useEffect(() => {
    const timer = setTimeout(() => saveLatestDraft(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => () => saveLatestDraft(), []);

  return {
    text,
    setText: typedText => setDraft({text: typedText, isUnsaved: true}),
    saveDraft,
    counter: `${length}/${MAX_NOTE_LENGTH}`,
    errorMessage:
      excessCount > 0
        ? t('entry.noteTooLong', {
            count: excessCount,
            maxLength: MAX_NOTE_LENGTH,
          })
        : null,
  };
};
