import { QUICK_SETUP } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ProfilePill } from '@/components/account/ProfilePill';
import { GameCard } from '@/components/game/GameCard';
import { ResultCard } from '@/components/game/ResultCard';
import { RivalryBand } from '@/components/stats/RivalryBand';
import { Notices } from '@/components/sync/Notices';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useOwnGames } from '@/hooks/game/useOwnGames';
import { useStartGame } from '@/hooks/game/useStartGame';
import { useSession } from '@/hooks/store/useDevice';

const SHOWN = 5;

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { mode } = useSession();
  const { active, finished } = useOwnGames();
  const start = useStartGame();
  const seeAll = (show: 'active' | 'finished'): ReactElement => (
    <Button
      compact
      variant="plain"
      label="See all"
      aria-label={`See all ${show} games`}
      onPress={() => navigation.navigate('MyGames', { show })}
    />
  );
  const band = (
    <HeaderBand trailing={<ProfilePill />}>
      <RivalryBand />
      <Row>
        <Button grow variant="solid" icon="flash" label="Quick Game" onPress={() => start(QUICK_SETUP)} />
        <Button grow icon="qr-code-outline" label="Join" onPress={() => navigation.navigate('Join')} />
      </Row>
    </HeaderBand>
  );
  return (
    <Screen scroll band={band}>
      <Notices />
      {mode === 'lapsed' && (
        <Banner
          icon="cloud-offline-outline"
          message="You were signed out. Your games sync when you sign in."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      )}
      {active.length + finished.length === 0 && (
        <EmptyState
          icon="dice-outline"
          title="Start your first game"
          message="Quick Game opens a scorecard at once. Name the players as you go, and the game at the end."
        />
      )}
      {active.length > 0 && (
        <SectionTitle title="Active games" action={active.length > SHOWN && seeAll('active')} />
      )}
      {active.slice(0, SHOWN).map((summary) => (
        <GameCard key={summary.id} summary={summary} />
      ))}
      {finished.length > 0 && <SectionTitle title="Recent games" action={seeAll('finished')} />}
      {finished.slice(0, SHOWN).map((result) => (
        <ResultCard key={result.summary.id} result={result} />
      ))}
    </Screen>
  );
}
