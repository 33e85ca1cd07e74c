import { useState, type ReactElement } from 'react';
import { useProfile } from '../../features/account/profile';
import { RecoveryCodes } from './RecoveryCodes';
import { TwoFactorOn } from './TwoFactorOn';
import { TwoFactorSetup } from './TwoFactorSetup';

export function TwoFactorScreen(): ReactElement {
  // Sync may bring the changed profile before or after the server's answer, so the screen follows the answers.
  const [on, setOn] = useState(useProfile().totpEnabled);
  const [codes, setCodes] = useState<string[]>();
  function show(fresh: string[]): void {
    setOn(true);
    setCodes(fresh);
  }

  if (codes) return <RecoveryCodes codes={codes} onDone={() => setCodes(undefined)} />;
  return on ? <TwoFactorOn onCodes={show} /> : <TwoFactorSetup onCodes={show} />;
}
