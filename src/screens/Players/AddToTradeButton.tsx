import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button/Button';
import OptionSheet from '../../components/Input/OptionSheet';
import { useDisclosure } from '../../components/Layout/useDisclosure';
import type { Market } from '../../market/market';
import { useAppSelector } from '../../store';
import { useLeague } from '../../store/api/leaguesApi';
import { selectDrafts } from '../../store/slices/builderSlice';
import { addFromOwner, addToSide } from '../../trade/addToDraft';
import { createEmptyDraft, findAdditionProblem } from '../../trade/draft';
import { resolveDraft } from '../../trade/resolveDraft';
import { useApplyAddition } from '../../trade/useApplyAddition';
import type { Player } from '../../valuation/types';

interface AddToTradeButtonProps {
  player: Player;
  market: Market;
  /** The giving side, when the card was opened from the builder. */
  teamKey?: string;
}

/** In a league the player's owner gives him. Otherwise the user picks a side. */
export default function AddToTradeButton({
  player,
  market,
  teamKey,
}: AddToTradeButtonProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const applyAddition = useApplyAddition(market.sport);
  const storedDraft = useAppSelector(selectDrafts)[market.sport];
  // A trade that has no players yet takes the format that the card shows.
  const draft =
    teamKey || storedDraft.assets.length > 0
      ? storedDraft
      : createEmptyDraft(market.format);
  const draftLeague = useLeague(draft.leagueId).data;
  const league = market.league ?? draftLeague;

  function addPlayer(): void {
    if (teamKey) {
      applyAddition(addToSide(draft, player, teamKey));
    } else if (league) {
      applyAddition(addFromOwner(draft, player, league));
    } else {
      sheet.open();
    }
  }

  const isInTrade =
    (!market.league || market.league.id === draft.leagueId) &&
    findAdditionProblem(draft, { ...player, playerId: player.id }) ===
      'duplicate';
  if (isInTrade) {
    const assets = draft.assets.filter(asset => asset.playerId !== player.id);
    return (
      <Button
        label={t('playerCard.removeFromTrade')}
        variant="secondary"
        onPress={() => applyAddition({ draft: { ...draft, assets } })}
      />
    );
  }
  return (
    <>
      <Button
        label={t('playerCard.addToTrade')}
        icon={Plus}
        onPress={addPlayer}
      />
      <OptionSheet
        title={t('playerCard.chooseGiver', { name: player.name })}
        options={resolveDraft(draft, market).sides.map(side => ({
          value: side.teamKey,
          label: side.label,
          detail: side.assets.map(asset => asset.name).join(', '),
        }))}
        disclosure={sheet}
        onSelect={key => applyAddition(addToSide(draft, player, key))}
      />
    </>
  );
}
