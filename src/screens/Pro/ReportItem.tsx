import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button/Button';
import Badge from '../../components/Feedback/Badge';
import { useToast } from '../../components/Feedback/useToast';
import AppText from '../../components/Text/AppText';
import TradeProposal from '../../components/Trade/TradeProposal';
import { getTeamName, type LeagueMarket } from '../../market/market';
import { useServices } from '../../runtime/RuntimeContext';
import type { Schemas } from '../../store/api/types';

interface ReportItemProps {
  item: Schemas['ReportItem'];
  market: LeagueMarket | undefined;
}

export default function ReportItem({ item, market }: ReportItemProps) {
  const { t } = useTranslation();
  const { title, text, tag, teamId, trade, pitch } = item;
  const isMyTeam = teamId !== null && teamId === market?.league.myTeamId;
  const argument = (
    <>
      <AppText tone="secondary" selectable>
        {text}
      </AppText>
      {pitch ? <Pitch text={pitch} /> : null}
    </>
  );
  return (
    <View className="gap-2 border-t border-divider pt-3">
      <View className="flex-row items-start gap-2">
        <AppText
          variant="strong"
          tone={isMyTeam ? 'gold' : 'primary'}
          className="flex-1"
        >
          {title}
        </AppText>
        {tag ? (
          <Badge label={tag} tone="violet" className="max-w-[50%]" />
        ) : null}
      </View>
      {trade && market ? (
        <>
          <AppText variant="label" tone="violet">
            {t('ideas.partner', {
              team: getTeamName(market.league, trade.partnerTeamId),
            })}
          </AppText>
          <TradeProposal market={market} proposal={trade}>
            {argument}
          </TradeProposal>
        </>
      ) : (
        argument
      )}
    </View>
  );
}

function Pitch({ text }: { text: string }) {
  const { t } = useTranslation();
  const { copyText } = useServices();
  const toast = useToast();
  return (
    <View className="gap-2.5 rounded-2xl border border-heroBorder bg-hero p-3">
      <AppText selectable>{text}</AppText>
      <Button
        label={t('reports.copyPitch')}
        icon={Copy}
        variant="gold"
        isCompact
        onPress={() => {
          copyText(text);
          toast.showSuccess(t('reports.pitchCopied'));
        }}
      />
    </View>
  );
}
