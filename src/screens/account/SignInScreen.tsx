import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeStep } from './CodeStep';
import { DisplayNameStep } from './DisplayNameStep';
import { EmailStep } from './EmailStep';
import type { CodeDelivery } from '../../api/types';
import { StackScreen } from '../../components/layout/StackScreen';
import { useSession } from '../../hooks/useSession';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import type { Account } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';

type SignInStep = { name: 'email' | 'displayName' } | { name: 'code'; delivery: CodeDelivery };

/** Signs a rider in, or asks for a missing display name, and returns to the previous screen. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { account } = useSession();
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<SignInStep>({ name: account ? 'displayName' : 'email' });

  function handleCodeSent(address: string, delivery: CodeDelivery): void {
    setEmail(address);
    setStep({ name: 'code', delivery });
  }

  function finishSignIn(name: string): void {
    showToast(t('account.signedIn', { name }), 'positive');
    closeScreen();
  }

  function handleVerified({ displayName }: Account): void {
    if (displayName === null) setStep({ name: 'displayName' });
    else finishSignIn(displayName);
  }

  function renderStep(): ReactElement {
    if (step.name === 'displayName' && account) return <DisplayNameStep onSaved={finishSignIn} />;
    if (step.name !== 'code') return <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />;
    return (
      <CodeStep
        email={email}
        delivery={step.delivery}
        onVerified={handleVerified}
        onChangeEmail={() => setStep({ name: 'email' })}
      />
    );
  }

  return <StackScreen title={t('account.signIn')}>{renderStep()}</StackScreen>;
}
