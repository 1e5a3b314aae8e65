import {INVITE_CODE_LENGTH, normalizeInviteCode} from '@pawtally/records';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {joinHousehold} from '../../store/account/householdThunks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {TextField} from '../common/TextField';

export const JoinCard = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [codeText, setCodeText] = useState('');
  const {runAction, isBusy, errorMessage, setErrorMessage} = useAsyncAction();

  const submitCode = () => {
    const inviteCode = normalizeInviteCode(codeText);
    if (inviteCode.length === INVITE_CODE_LENGTH) {
      runAction(() => dispatch(joinHousehold(inviteCode)));
    } else {
      setErrorMessage(t('family.codeIncomplete'));
    }
  };

  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {t('family.join')}
      </AppText>
      <TextField
        label={t('family.inviteCode')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        value={codeText}
        onChangeText={setCodeText}
        onSubmitEditing={submitCode}
        errorMessage={errorMessage}
        accessory={
          <Button
            label={t('family.joinButton')}
            isBusy={isBusy}
            onPress={submitCode}
          />
        }
      />
      <AppText variant="small">{t('family.joinExplanation')}</AppText>
    </Card>
  );
};
