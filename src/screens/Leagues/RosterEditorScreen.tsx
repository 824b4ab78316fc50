import PencilLine from 'lucide-react-native/icons/pencil-line';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button/Button';
import IconButton from '../../components/Button/IconButton';
import DiscardGuard from '../../components/Feedback/DiscardGuard';
import EmptyState from '../../components/Feedback/EmptyState';
import QueryContent from '../../components/Feedback/QueryContent';
import { useToast } from '../../components/Feedback/useToast';
import SegmentedControl from '../../components/Input/SegmentedControl';
import Footer from '../../components/Layout/Footer';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import { useDisclosure } from '../../components/Layout/useDisclosure';
import type { RefreshHandler } from '../../components/Layout/useScrollProps';
import PlayerBrowser from '../../components/Player/PlayerBrowser';
import PlayerRow from '../../components/Player/PlayerRow';
import {
  findOwner,
  findTeam,
  getAssets,
  type LeagueMarket,
} from '../../market/market';
import { useLeagueMarket } from '../../market/useLeagueMarket';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { useRenameTeam, useReplaceRoster } from '../../store/api/leaguesApi';
import type { Team } from '../../store/api/types';
import { isPick } from '../../valuation/positions';
import { compareByValue } from '../../valuation/rankAssets';
import NameSheet from './NameSheet';

export default function RosterEditorScreen({
  route,
}: ScreenProps<'RosterEditor'>) {
  const { t } = useTranslation();
  const { leagueId, teamId } = route.params;
  const query = useLeagueMarket(leagueId);
  const { mutateAsync: renameTeam } = useRenameTeam(leagueId, teamId);
  const renameSheet = useDisclosure();
  const team = query.data && findTeam(query.data.league, teamId);

  return (
    <Screen>
      <ScreenHeader title={t('manualLeague.editRoster')} subtitle={team?.name}>
        <IconButton
          icon={PencilLine}
          label={t('manualLeague.renameTeam')}
          onPress={renameSheet.open}
        />
      </ScreenHeader>
      <QueryContent query={query} skeleton="search">
        {market =>
          team && (
            <RosterEditor
              market={market}
              team={team}
              onRefresh={query.refetch}
            />
          )
        }
      </QueryContent>
      <NameSheet
        title={t('manualLeague.renameTeam')}
        label={t('builder.teamName')}
        initialName={team?.name ?? ''}
        disclosure={renameSheet}
        onSave={renameTeam}
      />
    </Screen>
  );
}

interface RosterEditorProps {
  market: LeagueMarket;
  team: Team;
  onRefresh: RefreshHandler;
}

function RosterEditor({ market, team, onRefresh }: RosterEditorProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const leagueId = market.league.id;
  const replaceRoster = useReplaceRoster(leagueId, team.id);
  const [editedIds, setEditedIds] = useState<string[] | null>(null);
  const [tab, setTab] = useState<'allPlayers' | 'roster'>('allPlayers');
  const playerIds = editedIds ?? team.playerIds;
  const allPlayers = useMemo(
    () => market.rankedAssets.filter(asset => !isPick(asset.player)),
    [market],
  );

  function findOtherOwner(playerId: string): Team | undefined {
    const owner = findOwner(market.league, playerId);
    return owner?.id === team.id ? undefined : owner;
  }

  function describeOwner(playerId: string): string | undefined {
    if (playerIds.includes(playerId)) {
      return t('manualLeague.onThisTeam');
    }
    const owner = findOtherOwner(playerId);
    return owner && t('manualLeague.onOtherTeam', { team: owner.name });
  }

  function togglePlayer(playerId: string): void {
    if (findOtherOwner(playerId)) {
      toast.showProblem(t('errors.player_already_rostered'));
    } else if (playerIds.includes(playerId)) {
      setEditedIds(playerIds.filter(id => id !== playerId));
    } else {
      setEditedIds([...playerIds, playerId]);
    }
  }

  return (
    <>
      <PlayerBrowser
        market={market}
        assets={
          tab === 'roster'
            ? getAssets(market, playerIds).sort(compareByValue)
            : allPlayers
        }
        onRefresh={onRefresh}
        emptyState={
          <EmptyState
            icon={Users}
            title={t('playerSearch.emptyRosterTitle')}
            hint={t('manualLeague.emptyRosterHint')}
          />
        }
        renderRow={asset => (
          <PlayerRow
            asset={asset}
            market={market}
            note={describeOwner(asset.player.id)}
            onPress={({ player }) => togglePlayer(player.id)}
          />
        )}
      >
        <SegmentedControl
          variant="tabs"
          label={t('manualLeague.editRoster')}
          options={[
            { value: 'allPlayers', label: t('manualLeague.allPlayers') },
            {
              value: 'roster',
              label: t('manualLeague.roster', { count: playerIds.length }),
            },
          ]}
          value={tab}
          onChange={setTab}
        />
      </PlayerBrowser>
      <Footer>
        <Button
          label={t('manualLeague.saveRoster')}
          isDisabled={editedIds === null}
          isPending={replaceRoster.isPending}
          onPress={() =>
            replaceRoster.mutate(playerIds, {
              onSuccess: () => navigation.popTo('LeagueSettings', { leagueId }),
              onError: toast.showError,
            })
          }
        />
      </Footer>
      <DiscardGuard hasUnsavedChanges={editedIds !== null} />
    </>
  );
}
