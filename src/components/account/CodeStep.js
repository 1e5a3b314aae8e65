import {SIGN_IN_CODE_LENGTH} from '@pawtally/records';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useToast} from '../../contexts/ToastContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {requestSignInCode, signIn} from '../../store/account/accountThunks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {DetailHeader} from '../common/Header';
import {Screen} from '../common/Screen';
import {TextField} from '../common/TextField';

export const CodeStep = ({email, onBack, onSignedIn}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [codeText, setCodeText] = useState('');
  const {runAction, isBusy, errorMessage, setErrorMessage} = useAsyncAction();

  // A code has five attempts, so an incomplete one is not sent.
  const submitCode = () =>
    runAction(async () => {
      const code = codeText.normalize('NFKC').replace(/\D/g, '');
      if (code.length !== SIGN_IN_CODE_LENGTH) {
        setErrorMessage(t('signIn.codeIncomplete'));
        return;
      }
      await dispatch(signIn(email, code));
      onSignedIn();
    });
  const resendCode = () =>
    runAction(async () => {
      await dispatch(requestSignInCode(email));
      showToast({message: t('signIn.resent')});
    });

  return (
    <Screen
      header={<DetailHeader title={t('signIn.codeTitle')} onBack={onBack} />}
      footer={
        <Button
          label={t('signIn.title')}
          isBusy={isBusy}
          onPress={submitCode}
        />
      }>
      <TextField
        label={t('signIn.code')}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        value={codeText}
        onChangeText={setCodeText}
        onSubmitEditing={submitCode}
        errorMessage={errorMessage}
      />
      <AppText variant="small">{t('signIn.codeSent', {email})}</AppText>
      <Button
        variant="link"
        label={t('signIn.resend')}
        disabled={isBusy}
        onPress={resendCode}
      />
    </Screen>
  );
};
