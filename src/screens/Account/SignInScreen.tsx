import { useState } from 'react';

import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  return (
    <Screen hasGlow>
      <ScreenHeader />
      {isCodeSent ? (
        <CodeStep
          email={email}
          onChangeEmail={() => setIsCodeSent(false)}
          onSignedIn={() => navigation.goBack()}
        />
      ) : (
        <EmailStep
          initialEmail={email}
          onCodeSent={address => {
            setEmail(address);
            setIsCodeSent(true);
          }}
        />
      )}
    </Screen>
  );
}
