import { QueryClientProvider, useQuery } from '@tanstack/react-query';

import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SheetProvider } from '@/components/sheet-provider';
import { AccountContext } from '@/services/account/account-context';
import { useOpenAccount } from '@/services/account/use-open-account';
import { currentUserQuery } from '@/services/users/current-user';
import { useSessionStore, type Session } from '@/stores/session-store';

import { SignedInStack } from './signed-in-stack';
import { SuspendedScreen } from './suspended-screen';

function CurrentUserGate() {
  const query = useQuery(currentUserQuery);
  if (!query.data) {
    return (
      <Screen>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const { suspension } = query.data;
  return suspension ? <SuspendedScreen suspension={suspension} /> : <SignedInStack />;
}

function AccountProviders({ session }: { session: Session }) {
  const account = useOpenAccount(session);
  if (!account) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        {/* A sheet renders at its provider, so it sees only the contexts above this line. */}
        <SheetProvider>
          <CurrentUserGate />
        </SheetProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}

export function SignedInLayout() {
  const session = useSessionStore((state) => state.session);
  return session && <AccountProviders key={session.token} session={session} />;
}
