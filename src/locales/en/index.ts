import { alerts } from './alerts';
import { binder } from './binder';
import { common } from './common';
import { corrections } from './corrections';
import { imports } from './imports';
import { moderation } from './moderation';
import { onboarding } from './onboarding';
import { outbox } from './outbox';
import { profile } from './profile';
import { report } from './report';
import { restocks } from './restocks';
import { scan } from './scan';
import { signIn } from './sign-in';
import { stores } from './stores';
import { trades } from './trades';

export const en = {
  alerts,
  binder,
  common,
  corrections,
  imports,
  moderation,
  onboarding,
  outbox,
  profile,
  report,
  restocks,
  scan,
  signIn,
  stores,
  trades,
};
