import {createContext, useCallback, useContext, useState} from 'react';
import {ConfirmDialog} from '../components/common/ConfirmDialog';

const ConfirmContext = createContext(null);

/** Returns `askConfirmation(dialogProps)`, which resolves to the user's answer. */
export const useConfirmation = () => useContext(ConfirmContext);

export const ConfirmProvider = ({children}) => {
  const [question, setQuestion] = useState(null);
  const askConfirmation = useCallback(
    dialogProps => new Promise(resolve => setQuestion({dialogProps, resolve})),
    [],
  );
  const handleAnswer = isConfirmed => {
    setQuestion(null);
    question.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={askConfirmation}>
      {children}
      {question && (
        <ConfirmDialog {...question.dialogProps} onAnswer={handleAnswer} />
      )}
    </ConfirmContext>
  );
};
