import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {requestSignInCode} from '../../store/account/accountThunks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {DetailHeader} from '../common/Header';
import {Screen} from '../common/Screen';
import {TextField} from '../common/TextField';

export const EmailStep = ({email, onChangeEmail, onCodeSent}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {runAction, isBusy, errorMessage} = useAsyncAction();

  const sendCode = () =>
    runAction(async () => {
      await dispatch(requestSignInCode(email));
      onCodeSent();
    });

  return (
    <Screen
      header={<DetailHeader title={t('signIn.title')} />}
      footer={
        <Button
          label={t('signIn.sendCode')}
          isBusy={isBusy}
          onPress={sendCode}
        />
      }>
      <TextField
        label={t('signIn.email')}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        readOnly={isBusy}
        value={email}
        onChangeText={onChangeEmail}
        onSubmitEditing={sendCode}
        errorMessage={errorMessage}
      />
      <AppText variant="small">{t('signIn.explanation')}</AppText>
    </Screen>
  );
};
