import {useState} from 'react';
import {useSelector} from 'react-redux';
import {CodeStep} from '../components/account/CodeStep';
import {EmailStep} from '../components/account/EmailStep';
import {useCloseScreen} from '../hooks/useCloseScreen';
import {selectEmail} from '../store/account/accountSlice';

export const SignInScreen = () => {
  const closeScreen = useCloseScreen();
  const [email, setEmail] = useState(useSelector(selectEmail) ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  return isCodeSent ? (
    <CodeStep
      email={email.trim().toLowerCase()}
      onBack={() => setIsCodeSent(false)}
      onSignedIn={closeScreen}
    />
  ) : (
    <EmailStep
      email={email}
      onChangeEmail={setEmail}
      onCodeSent={() => setIsCodeSent(true)}
    />
  );
};
