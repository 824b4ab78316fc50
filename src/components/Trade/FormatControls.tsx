import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describePpr } from '../../i18n/formatText';
import type { LeagueFormat, Sport } from '../../valuation/types';
import Badge from '../Feedback/Badge';
import SegmentedControl, { type Option } from '../Input/SegmentedControl';
import AppText from '../Text/AppText';

const LEAGUE_TYPES = ['dynasty', 'keeper', 'redraft'] as const;
const QB_FORMATS = ['1QB', 'SF'] as const;
const PPR_VALUES = [0, 0.5, 1] as const;
const COMMON_TE_PREMIUMS = [0, 0.25, 0.5, 0.75, 1];

interface FormatControlsProps {
  sport: Sport;
  format: LeagueFormat;
  onChange: (changes: Partial<LeagueFormat>) => void;
  detected?: Record<keyof LeagueFormat, boolean>;
}

export default function FormatControls({
  sport,
  format,
  onChange,
  detected,
}: FormatControlsProps) {
  const { t } = useTranslation();
  // A provider can report a premium that is not among the common ones.
  const tePremiums = [...new Set([...COMMON_TE_PREMIUMS, format.tePremium])];

  function renderField<Field extends keyof LeagueFormat>(
    field: Field,
    options: Option<LeagueFormat[Field]>[],
  ) {
    const label = t(`format.${field as keyof LeagueFormat}`);
    return (
      <View className="gap-2" testID={`format-${field}`}>
        <View className="min-h-6 flex-row items-center justify-between">
          <AppText variant="label" tone="secondary">
            {label}
          </AppText>
          {detected?.[field] && (
            <Badge label={t('format.detected')} tone="positive" />
          )}
        </View>
        <SegmentedControl
          label={label}
          options={options}
          value={format[field]}
          onChange={value =>
            value !== format[field] && onChange({ [field]: value })
          }
        />
      </View>
    );
  }

  return (
    <View className="gap-3">
      {renderField(
        'leagueType',
        LEAGUE_TYPES.map(value => ({ value, label: t(`format.${value}`) })),
      )}
      {sport === 'NFL' && (
        <>
          {renderField(
            'qbFormat',
            QB_FORMATS.map(value => ({ value, label: t(`format.${value}`) })),
          )}
          {renderField(
            'ppr',
            PPR_VALUES.map(value => ({ value, label: describePpr(value) })),
          )}
          {renderField(
            'tePremium',
            tePremiums.sort().map(value => ({ value, label: String(value) })),
          )}
        </>
      )}
    </View>
  );
}
