import {createContext, useCallback, useContext, useState} from 'react';
import {ConfirmDialog} from '../components/common/ConfirmDialog';

const ConfirmContext = createContext(null);

/** Returns `askConfirmation(dialogProps)`, which resolves to the user's answer. */
export const useConfirmation = () => useContext(ConfirmContext);

export const ConfirmProvider = ({children}) => {
  const [pendingRequest, setPendingRequest] = useState(null);
  const askConfirmation = useCallback(
    dialogProps =>
      new Promise(resolve => setPendingRequest({dialogProps, resolve})),
    [],
  );
  const handleAnswer = isConfirmed => {
    setPendingRequest(null);
    pendingRequest.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={askConfirmation}>
      {children}
      {pendingRequest && (
        <ConfirmDialog
          {...pendingRequest.dialogProps}
          onAnswer={handleAnswer}
        />
      )}
    </ConfirmContext>
  );
};
